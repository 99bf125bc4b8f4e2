import { Section, SelectField } from './fields';

const ANSWERS = ['granted', 'denied'];
const STATUSES = [...ANSWERS, 'requestable'];

export function PermissionsSection() {
  return (
    <Section title="Permissions">
      <SelectField name="cameraPermission" label="Camera" options={STATUSES} />
      <SelectField
        name="microphonePermission"
        label="Microphone"
        options={STATUSES}
      />
      <SelectField
        name="notificationsPermission"
        label="Notifications"
        options={STATUSES}
      />
      <SelectField name="photosPermission" label="Photos" options={ANSWERS} />
      <SelectField
        name="promptAnswer"
        label="Answer to prompts"
        options={ANSWERS}
      />
    </Section>
  );
}
