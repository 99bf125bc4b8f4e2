import { SAMPLE_PHOTOS } from '../samplePhotos';
import { CheckboxField, Section, SelectField } from './fields';

export function CameraSection() {
  return (
    <Section title="Camera">
      <SelectField
        name="cameraScene"
        label="Points at"
        options={Object.keys(SAMPLE_PHOTOS)}
      />
      <CheckboxField name="hasCamera" label="Has a camera" />
      <CheckboxField name="hasFlash" label="Has a flash" />
      <SelectField
        name="cameraFault"
        label="Fault"
        options={['none', 'session', 'capture']}
      />
    </Section>
  );
}
