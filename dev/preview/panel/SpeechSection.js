import {
  FINAL_RESULT_DELAYS_MS,
  RECOGNIZER_FAULTS,
} from '../../fakes/speechRecognizer';
import { CheckboxField, Section, SelectField, TextField } from './fields';

export function SpeechSection() {
  return (
    <Section title="Speech">
      <TextField
        name="heardText"
        label="Microphone hears (| is a pause)"
        placeholder="A sample sentence"
      />
      <SelectField
        name="finalResult"
        label="Final result"
        options={Object.keys(FINAL_RESULT_DELAYS_MS)}
      />
      <SelectField
        name="recognizerFault"
        label="Recogniser fault"
        options={RECOGNIZER_FAULTS}
      />
      <CheckboxField
        name="hasOfflineSpeechData"
        label="Offline speech data installed"
      />
      <CheckboxField name="hasVoices" label="Voices installed" />
    </Section>
  );
}
