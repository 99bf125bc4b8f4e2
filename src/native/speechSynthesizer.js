import {
  getAvailableVoicesAsync,
  maxSpeechInputLength,
  speak,
  stop,
} from 'expo-speech';
import { Platform } from 'react-native';

import { LANGUAGES_BY_CODE } from '../constants/languages';
import { AppError } from '../utils/AppError';

// Android engines report withdrawn and alternative ISO 639 codes.
const SUBTAG_ALIASES = { cmn: 'zh', in: 'id', iw: 'he', no: 'nb', tl: 'fil' };
const CANTONESE_LOCALE = 'zh-HK';
// In order of preference: up to the last sentence end, the last space, or the last whole code point.
const CHUNK_PATTERNS = [
  /^[^]*(?:[.!?؟।]\s|[。！？\n])/,
  /^[^]*\s/,
  /^[^]*[^\ud800-\udbff]/,
];

export function createSpeechSynthesizer() {
  // Listing the system's hundreds of voices would delay every reading. A missing voice is looked up again.
  const voiceOptionsByLanguage = {};
  let currentReading = null;

  async function loadVoiceOptions(language) {
    voiceOptionsByLanguage[language] ??= selectVoiceOptions(
      await getAvailableVoicesAsync(),
      language,
    );
    return voiceOptionsByLanguage[language];
  }

  async function stopSpeaking() {
    if (currentReading) {
      // The system sends no event for an utterance that it has not started.
      currentReading.resolve();
      currentReading = null;
      await stop();
    }
  }

  async function readText({ text, language, rate }, reading) {
    const stopping = stopSpeaking();
    currentReading = reading;
    const [voiceOptions] = await Promise.all([
      loadVoiceOptions(language),
      stopping,
    ]);
    for (const chunk of splitText(text)) {
      if (currentReading !== reading) {
        return;
      }
      await new Promise((resolve, reject) =>
        speak(chunk, {
          ...voiceOptions,
          rate,
          onDone: resolve,
          onStopped: reading.resolve,
          // The patched Android module reports a listed voice whose data is missing.
          onError: error =>
            reject(
              error.message === 'voice_missing'
                ? new AppError('voice_missing')
                : error,
            ),
        }),
      );
    }
  }

  return {
    /** Interrupts the current reading, and resolves when the new one ends or is stopped. */
    speakText: utterance =>
      new Promise((resolve, reject) => {
        readText(utterance, { resolve }).then(resolve, reject);
      }),
    stopSpeaking,
  };
}

/** Throws `voice_missing` where the system would fall back to the voice of the device's language. */
function selectVoiceOptions(voices, language) {
  const { speechLocale } = LANGUAGES_BY_CODE[language];
  const candidates = voices.filter(
    voice =>
      voice.language !== CANTONESE_LOCALE &&
      getPrimarySubtag(voice.language) === getPrimarySubtag(speechLocale),
  );
  // A network voice sends the text to the engine's maker, and fails offline.
  const localVoices = candidates.filter(
    voice => !voice.identifier.endsWith('-network'),
  );
  const voice =
    localVoices.find(candidate => candidate.language === speechLocale) ??
    localVoices[0];
  if (!voice) {
    throw new AppError('voice_missing');
  }
  // Android does not parse a region in `language`. iOS lists novelty voices too, so it selects its own default.
  return Platform.OS === 'android'
    ? { language: getPrimarySubtag(voice.language), voice: voice.identifier }
    : { language: voice.language };
}

function getPrimarySubtag(locale) {
  const [subtag] = locale.split('-');
  return SUBTAG_ALIASES[subtag] ?? subtag;
}

function splitText(text) {
  if (text.length < maxSpeechInputLength) {
    return [text];
  }
  const head = text.slice(0, maxSpeechInputLength - 1);
  const chunk =
    CHUNK_PATTERNS.map(pattern => head.match(pattern)?.[0]).find(Boolean) ??
    head;
  return [chunk, ...splitText(text.slice(chunk.length))];
}
