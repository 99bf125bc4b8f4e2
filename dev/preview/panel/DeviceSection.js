import { CheckboxField, Section, SelectField, TextField } from './fields';

const LANGUAGE_TAGS = [
  'en-US',
  'en-GB',
  'tr-TR',
  'de-DE',
  'sv-SE',
  'fa-IR',
  'hi-IN',
  'pt-BR',
  'no-NO',
  'zh-TW',
];
const SERVER_FAULTS = [
  'none',
  'timeout',
  'internal_error',
  'overloaded',
  'rate_limited',
  'model_preparing',
];

export function DeviceSection() {
  return (
    <Section title="Device">
      <SelectField
        name="languageTag"
        label="Locale (after a restart)"
        options={LANGUAGE_TAGS}
      />
      <SelectField
        name="currencyCode"
        label="Currency"
        options={['USD', 'EUR', 'GBP', 'TRY', 'SEK', 'JPY']}
      />
      <CheckboxField name="isAirplaneMode" label="Airplane mode" />
      <CheckboxField name="isForeground" label="App in the foreground" />
      <SelectField
        name="serverFault"
        label="Server fault"
        options={SERVER_FAULTS}
      />
      <TextField name="clipboardText" label="Clipboard" />
    </Section>
  );
}
