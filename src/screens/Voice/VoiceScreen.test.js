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

async function orderTea(options) {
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
    await orderTea();

    expect(screen.getByText('İki çay lütfen')).toBeOnTheScreen();
  });

  it('makes one request and one charge for three cumulative results', async () => {
    const app = await orderTea();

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
    const app = await orderTea();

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
    const app = await orderTea({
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
    const app = await orderTea({ settings: { speechRate: 0.75 } });

    expect(getReadings(app)).toEqual([
      { type: 'speakText', text: 'İki çay lütfen', language: 'tr', rate: 0.75 },
    ]);
  });

  it('reads nothing when auto-speak is off', async () => {
    const app = await orderTea({ settings: { autoSpeak: false } });

    expect(getReadings(app)).toEqual([]);
  });

  it('reads the result of a retry', async () => {
    const app = await orderTea({ controls: { serverFault: 'timeout' } });
    await app.setControls({ serverFault: 'none' });

    await pressControl('Retry');

    expect(getReadings(app)).toHaveLength(1);
  });

  it.each([
    ['its button is pressed', () => pressControl('Stop reading')],
    ['the microphone opens', app => holdMicrophone(app, 'English', 'Thanks')],
    ['the screen loses focus', () => pressControl('Home', 'tab')],
  ])('stops when %s', async (_, performAction) => {
    const app = await orderTea();

    await performAction(app);

    expect(app.events).toContainEqual({ type: 'stopSpeaking' });
  });

  it('does not read a translation that arrives after the user has left', async () => {
    let sendResponse;
    const app = await orderTea({
      respond: () => new Promise(resolve => (sendResponse = resolve)),
    });
    await pressControl('Home', 'tab');

    await act(async () => sendResponse(TEA_RESPONSE));

    expect(getReadings(app)).toEqual([]);
  });

  it('says that the phone has no voice for the language', async () => {
    await orderTea({ controls: { hasVoices: false } });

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
  ])(
    'explains %j, with the microphone off and nothing charged',
    async (controls, expected) => {
      const app = await orderTea({ controls });

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: 'Type instead' }),
      ).toBeOnTheScreen();
      expect(screen.getByText('20 left today')).toBeOnTheScreen();
      expect(isMicrophoneOn(app)).toBe(false);
    },
  );

  it('explains a very short tap and keeps the previous translation', async () => {
    await orderTea();

    fireEvent(getMicrophone('English'), 'pressIn');
    await releaseMicrophone('English');

    expect(screen.getByText('Keep holding while you speak')).toBeOnTheScreen();
    expect(screen.getByText('İki çay lütfen')).toBeOnTheScreen();
  });

  it('closes the microphone in the background and keeps the transcript untranslated', async () => {
    const app = await openVoiceScreen();
    await holdMicrophone(app, 'English', 'Two teas');

    await app.setControls({ isForeground: false });
    await releaseMicrophone('English');

    expect(isMicrophoneOn(app)).toBe(false);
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
    const app = await orderTea({
      controls: { microphonePermission: 'requestable', promptAnswer: 'denied' },
    });

    await pressControl('Open Settings');

    expect(app.events).toContainEqual({ type: 'openSettings' });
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
