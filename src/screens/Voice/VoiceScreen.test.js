import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestSockets } from '../../../dev/testing/createTestSockets';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  getMicrophone,
  getReadings,
  getTranslatedTexts,
  holdMicrophone,
  isMicrophoneOn,
  releaseMicrophone,
  speakSentence,
} from '../../../dev/testing/speech';

const TEA_RESPONSE = { translatedText: 'İki çay lütfen' };

async function openVoiceScreen({
  respond = () => TEA_RESPONSE,
  settings,
  stores,
  ...options
} = {}) {
  const app = await renderApp({
    routes: { '/translate': respond },
    stores: { settings: { isOnboarded: true, ...settings }, ...stores },
    ...options,
  });
  await pressControl('Voice', 'tab');
  return app;
}

async function translateSentence(options) {
  const app = await openVoiceScreen(options);
  await speakSentence(app, 'English', 'Two teas please');
  return app;
}

function getTranscriptInput() {
  return screen.getByLabelText('What you said');
}

describe('translating', () => {
  it('shows the transcript while the button is held', async () => {
    const app = await openVoiceScreen();

    await holdMicrophone(app, 'English', 'Two teas');

    expect(screen.getByText('Two teas…')).toBeOnTheScreen();
  });

  it('shows the translation after the release', async () => {
    await translateSentence();

    expect(screen.getByText('İki çay lütfen')).toBeOnTheScreen();
  });

  it('makes one request and one charge for three cumulative results', async () => {
    const app = await translateSentence();

    expect(getTranslatedTexts(app)).toEqual(['Two teas please']);
    expect(screen.getByText('19 left today')).toBeOnTheScreen();
  });

  it('translates a sentence with a pause once', async () => {
    const app = await openVoiceScreen({
      settings: { sourceLang: 'tr', targetLang: 'en' },
    });

    await speakSentence(app, 'Turkish', 'iki çay | lütfen');

    expect(getTranslatedTexts(app)).toEqual(['iki çay lütfen']);
  });

  it('translates a corrected transcript', async () => {
    const app = await translateSentence();

    fireEvent.changeText(getTranscriptInput(), 'Three teas please ');
    await pressControl('Translate');

    expect(getTranslatedTexts(app)).toEqual([
      'Two teas please',
      'Three teas please',
    ]);
  });

  it.each(['accessibilityTap', 'accessibilityAction'])(
    'starts at one %s and stops at the next',
    async eventName => {
      const app = await openVoiceScreen({
        controls: { heardText: 'Two teas' },
      });

      fireEvent(getMicrophone('English'), eventName);
      await advanceTime(1000);
      fireEvent(getMicrophone('English'), eventName);
      await advanceTime(100);

      expect(getTranslatedTexts(app)).toEqual(['Two teas']);
    },
  );

  it('keeps the transcript behind the paywall when the quota is exhausted', async () => {
    const app = await translateSentence({
      stores: { usage: { date: '2027-01-15', translationsUsed: 20 } },
    });

    await pressControl('Close');

    expect(getTranscriptInput()).toHaveDisplayValue('Two teas please');
    expect(getTranslatedTexts(app)).toEqual([]);
  });

  it('is the only receiver of events after a visit to Conversation', async () => {
    const { createWebSocket } = createTestSockets();
    const app = await openVoiceScreen({
      controls: { subscription: 'active' },
      createWebSocket,
    });
    await pressControl('Home', 'tab');
    await pressControl('Conversation');
    await holdMicrophone(app, 'Turkish', 'Buyurun');
    await pressControl('Close');
    await pressControl('Voice', 'tab');

    await speakSentence(app, 'English', 'Two teas');

    expect(getTranslatedTexts(app)).toEqual(['Two teas']);
  });
});

describe('reading aloud', () => {
  it('reads the translation at the configured rate', async () => {
    const app = await translateSentence({ settings: { speechRate: 0.75 } });

    expect(getReadings(app)).toEqual([
      { type: 'speakText', text: 'İki çay lütfen', language: 'tr', rate: 0.75 },
    ]);
  });

  it('reads nothing when auto-speak is off', async () => {
    const app = await translateSentence({ settings: { autoSpeak: false } });

    expect(getReadings(app)).toEqual([]);
  });

  it('reads the result of a retry', async () => {
    const app = await translateSentence({
      controls: { serverFault: 'timeout' },
    });
    await app.setControls({ serverFault: 'none' });

    await pressControl('Retry');

    expect(getReadings(app)).toHaveLength(1);
  });

  it.each([
    ['its button is pressed', () => pressControl('Stop reading')],
    ['the microphone opens', app => holdMicrophone(app, 'English', 'Thanks')],
    ['the screen loses focus', () => pressControl('Home', 'tab')],
  ])('stops when %s', async (_, performAction) => {
    const app = await translateSentence();

    await performAction(app);

    expect(app.events).toContainEqual({ type: 'stopSpeaking' });
  });

  it('does not read a translation that arrives after the user has left', async () => {
    let sendResponse;
    const app = await translateSentence({
      respond: () => new Promise(resolve => (sendResponse = resolve)),
    });
    await pressControl('Home', 'tab');

    await act(async () => sendResponse(TEA_RESPONSE));

    expect(getReadings(app)).toEqual([]);
  });

  it('says that the phone has no voice for the language', async () => {
    await translateSentence({ controls: { hasVoices: false } });

    expect(
      screen.getByText(/^This phone has no Turkish voice/),
    ).toBeOnTheScreen();
  });
});

describe('recognition failures', () => {
  it.each([
    [{ recognizerFault: 'no_speech' }, 'Lisan didn’t hear anything'],
    [{ recognizerFault: 'busy' }, 'The microphone is busy'],
    [
      { recognizerFault: 'language_unsupported' },
      'This phone can’t recognise spoken English',
    ],
    [{ recognizerFault: 'unavailable' }, 'Speech recognition isn’t working'],
    [
      { isAirplaneMode: true, hasOfflineSpeechData: false },
      'Speech needs a connection',
    ],
    [
      { isAirplaneMode: true, recognizerFault: 'unavailable' },
      'Speech needs a connection',
    ],
  ])('explains %j', async (controls, expected) => {
    await translateSentence({ controls });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('offers typing', async () => {
    await translateSentence({ controls: { recognizerFault: 'unavailable' } });

    expect(
      screen.getByRole('button', { name: 'Type instead' }),
    ).toBeOnTheScreen();
  });

  describe.each([
    'no_speech',
    'busy',
    'language_unsupported',
    'unavailable',
    'network',
  ])('after %s', recognizerFault => {
    it('closes the microphone', async () => {
      const app = await translateSentence({ controls: { recognizerFault } });

      expect(isMicrophoneOn(app)).toBe(false);
    });

    it('charges nothing', async () => {
      await translateSentence({ controls: { recognizerFault } });

      expect(screen.getByText('20 left today')).toBeOnTheScreen();
    });
  });

  it.each([
    ['shows a hint', 'Keep holding while you speak'],
    ['keeps the previous translation', 'İki çay lütfen'],
  ])('%s after a very short tap', async (_, expected) => {
    await translateSentence();

    fireEvent(getMicrophone('English'), 'pressIn');
    await releaseMicrophone('English');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('closes the microphone in the background', async () => {
    const app = await openVoiceScreen();
    await holdMicrophone(app, 'English', 'Two teas');

    await app.setControls({ isForeground: false });

    expect(isMicrophoneOn(app)).toBe(false);
  });

  it('keeps an interrupted transcript untranslated', async () => {
    const app = await openVoiceScreen();
    await holdMicrophone(app, 'English', 'Two teas');

    await app.setControls({ isForeground: false });
    await releaseMicrophone('English');

    expect(getTranscriptInput()).toHaveDisplayValue('Two teas');
    expect(getTranslatedTexts(app)).toEqual([]);
  });

  it.each([
    ['has no speech recognition', 'be', 'Belarusian'],
    ['equals the target', 'tr', 'Turkish'],
  ])(
    'disables the microphone when the source language %s',
    async (_, sourceLang, languageName) => {
      await openVoiceScreen({ settings: { sourceLang } });

      expect(getMicrophone(languageName)).toBeDisabled();
    },
  );
});

describe('permission', () => {
  it('keeps the microphone off when the first prompt interrupts the press', async () => {
    const app = await openVoiceScreen({
      controls: { microphonePermission: 'requestable' },
    });

    await holdMicrophone(app, 'English', 'Two teas');

    expect(screen.getByText('The microphone is ready')).toBeOnTheScreen();
    expect(isMicrophoneOn(app)).toBe(false);
  });

  it('offers the system settings after the prompt is refused', async () => {
    const app = await translateSentence({
      controls: { microphonePermission: 'requestable', promptAnswer: 'denied' },
    });

    await pressControl('Open Settings');

    expect(app.events).toContainEqual({ type: 'openSettings' });
  });

  it('says that the microphone is off while access is denied', async () => {
    await openVoiceScreen({ controls: { microphonePermission: 'denied' } });

    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  });

  it('enables the microphone on return from the system settings', async () => {
    const app = await openVoiceScreen({
      controls: { microphonePermission: 'denied' },
    });

    await app.setControls({
      isForeground: false,
      microphonePermission: 'granted',
    });
    await app.setControls({ isForeground: true });

    expect(screen.queryByText('Lisan can’t hear you yet')).toBeNull();
    expect(getMicrophone('English')).toBeEnabled();
  });
});
