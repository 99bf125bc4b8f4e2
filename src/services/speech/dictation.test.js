import { createStore } from 'zustand/vanilla';

import {
  createFakeSpeechRecognizer,
  SPEECH_RECOGNIZER_CONTROLS,
} from '../../../dev/fakes/speechRecognizer';
import { LANGUAGES } from '../../constants/languages';
import { startDictation } from './dictation';

jest.useFakeTimers();

function startTestDictation({ language = 'tr', ...overrides } = {}) {
  const controls = createStore(() => ({
    ...SPEECH_RECOGNIZER_CONTROLS,
    heardText: 'iki çay lütfen',
    ...overrides,
  }));
  const eventTypes = [];
  const transcripts = [];
  const results = [];
  const dictation = startDictation({
    speechRecognizer: createFakeSpeechRecognizer({
      controls,
      recordEvent: type => eventTypes.push(type),
    }),
    language,
    onLevel: jest.fn(),
    onTranscript: transcript => transcripts.push(transcript),
    onFinish: result => results.push(result),
  });
  return { ...dictation, controls, eventTypes, transcripts, results };
}

/** Holds the button for `durationMs`, releases it, and waits for every timeout. */
function runDictation(durationMs, options) {
  const dictation = startTestDictation(options);
  jest.advanceTimersByTime(durationMs);
  dictation.stopDictation();
  jest.advanceTimersByTime(5000);
  return dictation;
}

describe('results', () => {
  it('reports each cumulative result as a partial transcript', () => {
    expect(runDictation(1000).transcripts).toEqual([
      'iki',
      'iki çay',
      'iki çay lütfen',
    ]);
  });

  it('finishes once after three cumulative results', () => {
    expect(runDictation(1000).results).toEqual([
      { transcript: 'iki çay lütfen', errorCode: null },
    ]);
  });

  it('restarts after a pause and joins the segments', () => {
    const { results, eventTypes } = runDictation(2000, {
      heardText: 'iki çay | lütfen',
    });

    expect(eventTypes).toEqual([
      'microphoneOn',
      'microphoneOff',
      'microphoneOn',
      'microphoneOff',
    ]);
    expect(results).toEqual([
      { transcript: 'iki çay lütfen', errorCode: null },
    ]);
  });

  it('joins Japanese segments without a space', () => {
    const { results } = runDictation(2000, {
      language: 'ja',
      heardText: 'お茶を|ください',
    });

    expect(results[0].transcript).toBe('お茶をください');
  });

  it('waits for a final result that arrives after the release', () => {
    expect(runDictation(500, { finalResult: 'late' }).results).toEqual([
      { transcript: 'iki çay lütfen', errorCode: null },
    ]);
  });

  it('uses the last partial result if the final one never arrives', () => {
    const { results, eventTypes } = runDictation(500, { finalResult: 'never' });

    expect(results).toEqual([{ transcript: 'iki çay', errorCode: null }]);
    expect(eventTypes.at(-1)).toBe('microphoneOff');
  });

  it('uses the last partial result if the recogniser fails after the release', () => {
    const { controls, stopDictation, results } = startTestDictation();
    jest.advanceTimersByTime(500);

    controls.setState({ recognizerFault: 'unavailable' });
    stopDictation();
    jest.advanceTimersByTime(100);

    expect(results).toEqual([{ transcript: 'iki çay', errorCode: null }]);
  });

  it('stops by itself after two minutes', () => {
    const { results } = startTestDictation();

    jest.advanceTimersByTime(121_000);

    expect(results).toEqual([
      { transcript: 'iki çay lütfen', errorCode: null },
    ]);
  });

  it('recovers from a recogniser that is busy once', () => {
    const { controls, transcripts } = startTestDictation({
      recognizerFault: 'busy',
    });
    jest.advanceTimersByTime(300);

    controls.setState({ recognizerFault: 'none' });
    jest.advanceTimersByTime(1500);

    expect(transcripts.at(-1)).toBe('iki çay lütfen');
  });

  it('hears a sample sentence in every language that supports speech', () => {
    const failedLanguages = LANGUAGES.filter(
      ({ code, supportsSpeech }) =>
        supportsSpeech &&
        runDictation(500, { language: code, heardText: '' }).results[0]
          .errorCode,
    );

    expect(failedLanguages).toEqual([]);
  });
});

describe('failures', () => {
  it.each(['no_speech', 'busy', 'language_unsupported'])(
    'ends with %s and closes the microphone',
    recognizerFault => {
      const { results, eventTypes } = startTestDictation({ recognizerFault });

      jest.advanceTimersByTime(5000);

      expect(results).toEqual([{ transcript: '', errorCode: recognizerFault }]);
      expect(eventTypes.at(-1)).toBe('microphoneOff');
    },
  );

  it('reports a busy recogniser when the release comes between two attempts', () => {
    expect(runDictation(350, { recognizerFault: 'busy' }).results).toEqual([
      { transcript: '', errorCode: 'busy' },
    ]);
  });

  it('rejects a very short tap', () => {
    const { results, eventTypes } = runDictation(100);

    expect(results).toEqual([{ transcript: '', errorCode: 'too_short' }]);
    expect(eventTypes.at(-1)).toBe('microphoneOff');
  });

  it('keeps the partial transcript when the connection drops mid-sentence', () => {
    const { controls, results } = startTestDictation({
      hasOfflineSpeechData: false,
    });
    jest.advanceTimersByTime(500);

    controls.setState({ isAirplaneMode: true });
    jest.advanceTimersByTime(500);

    expect(results).toEqual([{ transcript: 'iki çay', errorCode: 'network' }]);
  });
});
