import { fireEvent, screen } from '@testing-library/react-native';

import { WORD_DURATION_MS } from '../fakes/speechRecognizer';
import { advanceTime } from './renderApp';

export function getMicrophone(languageName) {
  return screen.getByRole('button', { name: `Speak ${languageName}` });
}

/** Presses a microphone button of the rendered `app`, and keeps it pressed until the phone has heard `text`. */
export async function holdMicrophone(app, languageName, text) {
  await app.setControls({ heardText: text });
  fireEvent(getMicrophone(languageName), 'pressIn');
  await advanceTime((text.split(' ').length + 2) * WORD_DURATION_MS);
}

export async function releaseMicrophone(languageName) {
  fireEvent(getMicrophone(languageName), 'pressOut');
  await advanceTime(WORD_DURATION_MS);
}

export async function speakSentence(app, languageName, text) {
  await holdMicrophone(app, languageName, text);
  await releaseMicrophone(languageName);
}

export function getReadings({ events }) {
  return events.filter(event => event.type === 'speakText');
}

export function isMicrophoneOn({ events }) {
  return (
    events.findLast(event => event.type.startsWith('microphone'))?.type ===
    'microphoneOn'
  );
}

export function getTranslatedTexts({ requests }) {
  return requests
    .filter(request => request.path === '/translate')
    .map(request => request.body.text);
}

/** gifted-chat renders its messages only after its first layout. */
export async function layOutChat() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout },
  });
  await advanceTime(100);
}
