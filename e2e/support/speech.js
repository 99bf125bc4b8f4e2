import { WORD_DURATION_MS } from '../../dev/fakes/speechRecognizer';
import {
  getLanguageName,
  mapLocaleToLanguage,
} from '../../src/utils/languages';

/** Presses the microphone button of `language`, and keeps it pressed until the phone has heard `text`. */
export async function holdMicrophone(phone, language, text) {
  const languageName = getLanguageName(
    language,
    mapLocaleToLanguage(phone.languageTag),
  );
  await phone.setControls({ heardText: text });
  // A trial click waits until the button is enabled.
  await phone
    .getControl(phone.t('voice.microphone', { language: languageName }))
    .click({ trial: true });
  await phone.page.mouse.down();
  await phone.page.waitForTimeout(
    (text.split(' ').length + 2) * WORD_DURATION_MS,
  );
}

export async function speakSentence(phone, language, text) {
  await holdMicrophone(phone, language, text);
  await phone.page.mouse.up();
}

/** Returns the `{ text, language }` of everything that the app has read aloud. */
export async function getReadings(phone) {
  const events = await phone.getEvents();
  return events
    .filter(event => event.type === 'speakText')
    .map(({ text, language }) => ({ text, language }));
}
