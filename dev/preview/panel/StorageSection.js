import { CheckboxField, Section, SelectField } from './fields';

export function StorageSection() {
  return (
    <Section title="Storage and downloads">
      <SelectField
        name="storageMegabytes"
        label="Space for the app (MB)"
        options={[18_400, 200, 100, 20]}
      />
      <CheckboxField name="isStorageFull" label="Storage is full" />
      <SelectField
        name="downloadDelayMs"
        label="Delay per chunk (ms)"
        options={[0, 300, 2000]}
      />
      <CheckboxField name="isDownloadCorrupt" label="Corrupt downloads" />
    </Section>
  );
}
