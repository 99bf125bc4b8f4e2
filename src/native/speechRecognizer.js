import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';

import { LANGUAGES_BY_CODE } from '../constants/languages';

const ANDROID_OPTIONS = { REQUEST_PERMISSIONS_AUTO: false };
// Android reports about -2 to 10 dB, and iOS a value from 0 to 10.
const MAX_VOLUME = 10;

const ERROR_CODES = {
  // The ERROR_ constants of android.speech.SpeechRecognizer.
  android: {
    1: 'network', // NETWORK_TIMEOUT
    2: 'network', // NETWORK
    6: 'no_speech', // SPEECH_TIMEOUT
    7: 'no_speech', // NO_MATCH
    8: 'busy', // RECOGNIZER_BUSY
    10: 'busy', // TOO_MANY_REQUESTS
    11: 'busy', // SERVER_DISCONNECTED
    12: 'language_unsupported', // LANGUAGE_NOT_SUPPORTED
    13: 'network', // LANGUAGE_UNAVAILABLE: its speech data is not downloaded
  },
  // The library's own codes, and the numbers of kAFAssistantErrorDomain.
  ios: {
    audio: 'busy',
    unsupported_locale: 'language_unsupported',
    203: 'no_speech',
    1100: 'busy',
    1110: 'no_speech',
  },
};

export function createSpeechRecognizer() {
  let listeners = null;
  let lastCall = Promise.resolve();

  // `destroy` removes the library's global listeners when it completes, so calls must not overlap.
  function enqueueCall(callLibrary) {
    const callListeners = listeners;
    lastCall = lastCall.then(callLibrary).catch(() => {
      if (listeners === callListeners) {
        endRecognition('unavailable');
      }
    });
  }

  function cancelRecognition() {
    if (listeners) {
      listeners = null;
      enqueueCall(() => Voice.destroy());
    }
  }

  function endRecognition(errorCode) {
    const onEnd = listeners?.onEnd;
    cancelRecognition();
    onEnd?.(errorCode);
  }

  /** Forwards the library's events for as long as `owner` is the current set of listeners. */
  function bindEvents(owner) {
    const guardHandler = handleEvent => event =>
      listeners === owner && handleEvent(event);
    const reportTranscript = ({ value }) => owner.onTranscript(value[0] ?? '');
    const isAndroid = Platform.OS === 'android';

    Voice.onSpeechPartialResults = guardHandler(reportTranscript);
    // Android sends its one result after `onSpeechEnd`. iOS sends a result for every word, then `onSpeechEnd`.
    Voice.onSpeechResults = guardHandler(event => {
      reportTranscript(event);
      if (isAndroid) {
        endRecognition(null);
      }
    });
    Voice.onSpeechEnd = guardHandler(() => {
      if (!isAndroid) {
        endRecognition(null);
      }
    });
    Voice.onSpeechError = guardHandler(({ error }) =>
      endRecognition(mapErrorCode(error)),
    );
    Voice.onSpeechVolumeChanged = guardHandler(({ value }) =>
      owner.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
    );
  }

  return {
    /**
     * Opens the microphone and replaces the current recognition. `onTranscript` receives its whole text so far,
     * and `onLevel` a value from 0 to 1. `onEnd` is called once, with null or an error code: `no_speech`, `busy`,
     * `language_unsupported`, `network` or `unavailable`.
     */
    startRecognition(language, nextListeners) {
      cancelRecognition();
      listeners = { ...nextListeners };
      const owner = listeners;
      enqueueCall(() => {
        bindEvents(owner);
        return Voice.start(
          LANGUAGES_BY_CODE[language].speechLocale,
          ANDROID_OPTIONS,
        );
      });
    },
    /** Ends the audio input. A final transcript and `onEnd` may follow. */
    stopRecognition: () => enqueueCall(() => Voice.stop()),
    /** Closes the microphone. No listener is called afterwards. */
    cancelRecognition,
  };
}

function mapErrorCode({ code, message }) {
  // iOS puts the number of a system error at the start of the message.
  const nativeCode = code === 'recognition_fail' ? parseInt(message, 10) : code;
  return ERROR_CODES[Platform.OS][nativeCode] ?? 'unavailable';
}
