import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechSynthesizer } from './speechSynthesizer';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  maxSpeechInputLength: 20,
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const TURKISH_VOICE = { identifier: 'tr-tr-x-ama-local', language: 'tr-TR' };
const GREETING = { text: 'Merhaba', language: 'tr', rate: 1 };

function createSynthesizer({
  platform = 'android',
  voices = [TURKISH_VOICE],
  callbackName = 'onDone',
} = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  getAvailableVoicesAsync.mockResolvedValue(voices);
  speak.mockImplementation((text, options) =>
    options[callbackName]?.(new Error('synthesis failed')),
  );
  return createSpeechSynthesizer();
}

function createVoices(locales) {
  return locales.map(locale => ({ identifier: locale, language: locale }));
}

function getSpokenTexts() {
  return speak.mock.calls.map(([text]) => text);
}

it('passes the bare language code, the voice and the rate on Android', async () => {
  await createSynthesizer().speakText({ ...GREETING, rate: 0.75 });

  expect(speak.mock.calls[0][1]).toMatchObject({
    language: 'tr',
    voice: 'tr-tr-x-ama-local',
    rate: 0.75,
  });
});

it('lists the voices once for two readings in one language', async () => {
  const synthesizer = createSynthesizer();

  await synthesizer.speakText(GREETING);
  await synthesizer.speakText(GREETING);

  expect(getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

it('finds a voice that was installed after a failed reading', async () => {
  const synthesizer = createSynthesizer({ voices: [] });
  await Promise.allSettled([synthesizer.speakText(GREETING)]);
  getAvailableVoicesAsync.mockResolvedValue([TURKISH_VOICE]);

  await synthesizer.speakText(GREETING);

  expect(getSpokenTexts()).toEqual(['Merhaba']);
});

it('lets iOS select its default voice for the locale', async () => {
  await createSynthesizer({ platform: 'ios' }).speakText(GREETING);

  const { language, voice } = speak.mock.calls[0][1];
  expect({ language, voice }).toEqual({ language: 'tr-TR', voice: undefined });
});

it.each([
  ['pt', ['pt-PT', 'pt-BR'], 'pt-BR'],
  ['ar', ['en-US', 'ar-001'], 'ar-001'],
  ['he', ['iw-IL'], 'iw-IL'],
  ['tl', ['fi-FI', 'fil-PH'], 'fil-PH'],
  ['zh-Hant', ['zh-HK', 'zh-CN'], 'zh-CN'],
])(
  'reads %s, given the voices %j, with %s',
  async (language, locales, expected) => {
    await createSynthesizer({ voices: createVoices(locales) }).speakText({
      ...GREETING,
      language,
    });

    expect(speak.mock.calls[0][1].voice).toBe(expected);
  },
);

it.each([
  ['another language', { identifier: 'en-us-x-sfg-local', language: 'en-US' }],
  [
    'a network service',
    { identifier: 'tr-tr-x-ama-network', language: 'tr-TR' },
  ],
])('reports a missing voice instead of reading with %s', async (_, voice) => {
  const reading = createSynthesizer({ voices: [voice] }).speakText(GREETING);

  await expect(reading).rejects.toMatchObject({ code: 'voice_missing' });
  expect(speak).not.toHaveBeenCalled();
});

it.each([
  [
    'a sentence end',
    'İki çay. Bir de su alalım.',
    ['İki çay. ', 'Bir de su alalım.'],
  ],
  ['a space', 'toplam tutar 1.250,50 lira', ['toplam tutar ', '1.250,50 lira']],
  ['a code point', '😀'.repeat(11), ['😀'.repeat(9), '😀😀']],
])('splits long text at %s', async (_, text, expected) => {
  await createSynthesizer().speakText({ ...GREETING, text });

  expect(getSpokenTexts()).toEqual(expected);
});

it('resolves a stopped reading and skips its remaining chunks', async () => {
  const synthesizer = createSynthesizer({ callbackName: null });
  const reading = synthesizer.speakText({
    ...GREETING,
    text: 'İki çay. Bir de su alalım.',
  });
  await new Promise(setImmediate);

  await synthesizer.stopSpeaking();
  speak.mock.calls[0][1].onDone();
  await reading;

  expect(stop).toHaveBeenCalledTimes(1);
  expect(getSpokenTexts()).toEqual(['İki çay. ']);
});

it('reads only the newer of two texts that were requested together', async () => {
  const synthesizer = createSynthesizer();

  await Promise.all([
    synthesizer.speakText(GREETING),
    synthesizer.speakText({ ...GREETING, text: 'Günaydın' }),
  ]);

  expect(getSpokenTexts()).toEqual(['Günaydın']);
});

it('rejects when the engine fails', async () => {
  const reading = createSynthesizer({ callbackName: 'onError' }).speakText(
    GREETING,
  );

  await expect(reading).rejects.toThrow('synthesis failed');
});

it('reports a listed voice whose data is missing', async () => {
  const synthesizer = createSynthesizer();
  speak.mockImplementation((text, { onError }) =>
    onError(new Error('voice_missing')),
  );

  await expect(synthesizer.speakText(GREETING)).rejects.toMatchObject({
    code: 'voice_missing',
  });
});
