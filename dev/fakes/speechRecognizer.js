// Model-written. The Turkish sentences answer those of every other language, in order.
import SAMPLE_SENTENCES from './sampleSpeech.json';

/**
 * `heardText` replaces the sample sentences. A `|` in it is a pause, at which the recognition ends as on Android.
 * `finalResult` is a key of `FINAL_RESULT_DELAYS_MS`, and `recognizerFault` is one of `RECOGNIZER_FAULTS`.
 */
export const SPEECH_RECOGNIZER_CONTROLS = {
  heardText: '',
  finalResult: 'immediate',
  recognizerFault: 'none',
  hasOfflineSpeechData: true,
};
export const FINAL_RESULT_DELAYS_MS = {
  immediate: 50,
  late: 1000,
  never: null,
};
export const RECOGNIZER_FAULTS = [
  'none',
  'no_speech',
  'busy',
  'language_unsupported',
  'unavailable',
];
export const WORD_DURATION_MS = 240;

const LEVEL_INTERVAL_MS = 80;
const LEVELS = [0.55, 0.9, 0.7, 1, 0.45, 0.8, 0.95, 0.6];
// A word with its trailing space, or two characters of Thai, Japanese or Chinese.
const WORD_PATTERN = /[\u0e00-\u0e7f\u3000-\u9fff]{1,2}|\S+\s*/g;

/** Sends a cumulative transcript after every word, to the listeners of the latest start only. */
export function createFakeSpeechRecognizer({ controls, recordEvent }) {
  const turnCounts = {};
  let remainingSegments = [];
  let recognition = null;

  function selectSentence(language) {
    const sentences = SAMPLE_SENTENCES[language];
    return (
      controls.getState().heardText ||
      sentences[(turnCounts[language] ?? 0) % sentences.length]
    );
  }

  function getErrorCode() {
    const { recognizerFault, isAirplaneMode, hasOfflineSpeechData } =
      controls.getState();
    if (isAirplaneMode && !hasOfflineSpeechData) {
      return 'network';
    }
    return recognizerFault === 'none' ? null : recognizerFault;
  }

  function closeMicrophone() {
    if (recognition) {
      clearInterval(recognition.wordTimer);
      clearInterval(recognition.levelTimer);
      clearTimeout(recognition.finalTimer);
      recognition = null;
      recordEvent('microphoneOff');
    }
  }

  function endRecognition(errorCode) {
    const { onEnd } = recognition;
    closeMicrophone();
    onEnd(errorCode);
  }

  function emitWord() {
    const { words, wordCount, onTranscript } = recognition;
    if (getErrorCode()) {
      endRecognition(getErrorCode());
    } else if (wordCount < words.length) {
      recognition.wordCount += 1;
      onTranscript(words.slice(0, wordCount + 1).join(''));
    } else if (remainingSegments.length > 0) {
      endRecognition(null);
    }
  }

  function emitLevel() {
    const index = Math.floor(Date.now() / LEVEL_INTERVAL_MS) % LEVELS.length;
    recognition.onLevel(getErrorCode() ? 0 : LEVELS[index]);
  }

  // The final result is the whole segment, so that an early release still gives a complete sentence.
  function emitFinalResult() {
    const { language, words, onTranscript } = recognition;
    if (!getErrorCode()) {
      turnCounts[language] = (turnCounts[language] ?? 0) + 1;
      onTranscript(words.join(''));
    }
    endRecognition(getErrorCode());
  }

  return {
    startRecognition(language, listeners) {
      closeMicrophone();
      if (remainingSegments.length === 0) {
        remainingSegments = selectSentence(language).split('|');
      }
      recognition = {
        ...listeners,
        language,
        words: remainingSegments.shift().match(WORD_PATTERN) ?? [],
        wordCount: 0,
        wordTimer: setInterval(emitWord, WORD_DURATION_MS),
        levelTimer: setInterval(emitLevel, LEVEL_INTERVAL_MS),
      };
      recordEvent('microphoneOn', { language });
    },
    stopRecognition() {
      const delayMs = FINAL_RESULT_DELAYS_MS[controls.getState().finalResult];
      clearInterval(recognition?.wordTimer);
      if (recognition && delayMs !== null) {
        recognition.finalTimer = setTimeout(emitFinalResult, delayMs);
      }
    },
    cancelRecognition() {
      remainingSegments = [];
      closeMicrophone();
    },
  };
}
