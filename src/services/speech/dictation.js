import { LANGUAGES_BY_CODE } from '../../constants/languages';

const MIN_DURATION_MS = 300;
const MAX_DURATION_MS = 120_000;
const FINAL_RESULT_TIMEOUT_MS = 1500;
const BUSY_RETRY_DELAY_MS = 200;
const MAX_EMPTY_SEGMENT_COUNT = 3;
const UNSPACED_SCRIPTS = ['Hans', 'Hant', 'Jpan'];

/**
 * Recognises speech in `language` until `stopDictation` is called. A recogniser that ends at a pause is
 * restarted, and its segments are joined.
 *
 * `onFinish({ transcript, errorCode })` is called once, after the microphone has closed. `errorCode` is null,
 * `too_short`, `interrupted` or a code of the recogniser.
 */
export function startDictation({
  speechRecognizer,
  language,
  onTranscript,
  onLevel,
  onFinish,
}) {
  const separator = UNSPACED_SCRIPTS.includes(
    LANGUAGES_BY_CODE[language].script,
  )
    ? ''
    : ' ';
  const startTime = Date.now();
  const segments = [];
  let isStopping = false;
  let restartTimer = null;
  let deadlineTimer = setTimeout(stopDictation, MAX_DURATION_MS);

  function getTranscript() {
    return segments.filter(Boolean).join(separator);
  }

  function startSegment() {
    restartTimer = null;
    segments.push('');
    speechRecognizer.startRecognition(language, {
      onTranscript: updateSegment,
      onLevel,
      onEnd: handleSegmentEnd,
    });
  }

  function updateSegment(text) {
    const segment = text.trim();
    // An empty final result must not erase the partial one.
    if (segment && segment !== segments.at(-1)) {
      segments[segments.length - 1] = segment;
      onTranscript(getTranscript());
    }
  }

  function handleSegmentEnd(errorCode) {
    const emptySegmentCount =
      segments.length - 1 - segments.findLastIndex(Boolean);
    const canRestart = emptySegmentCount < MAX_EMPTY_SEGMENT_COUNT;
    const isPause = errorCode === null || errorCode === 'no_speech';
    if (isStopping || (isPause && !canRestart)) {
      finishWithTranscript(errorCode);
    } else if (isPause) {
      startSegment();
    } else if (errorCode === 'busy' && canRestart) {
      restartTimer = setTimeout(startSegment, BUSY_RETRY_DELAY_MS);
    } else {
      finishDictation(errorCode);
    }
  }

  /** Succeeds if any text was recognised. Otherwise it fails with `errorCode`, or with `no_speech`. */
  function finishWithTranscript(errorCode) {
    finishDictation(getTranscript() ? null : (errorCode ?? 'no_speech'));
  }

  function finishDictation(errorCode) {
    clearTimeout(restartTimer);
    clearTimeout(deadlineTimer);
    speechRecognizer.cancelRecognition();
    onFinish({ transcript: getTranscript(), errorCode });
  }

  function stopDictation() {
    if (isStopping) {
      return;
    }
    isStopping = true;
    if (Date.now() - startTime < MIN_DURATION_MS) {
      finishDictation('too_short');
    } else if (restartTimer !== null) {
      finishWithTranscript('busy');
    } else {
      clearTimeout(deadlineTimer);
      deadlineTimer = setTimeout(
        () => finishWithTranscript(null),
        FINAL_RESULT_TIMEOUT_MS,
      );
      speechRecognizer.stopRecognition();
    }
  }

  startSegment();
  return {
    language,
    stopDictation,
    interruptDictation: () => finishDictation('interrupted'),
  };
}
