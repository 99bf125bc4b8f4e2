import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The library's own JavaScript runs on a mock of its native module.
const nativeVoice = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  startSpeech: jest.fn((...parameters) => parameters.at(-1)(false)),
  stopSpeech: jest.fn(callback => callback(false)),
  destroySpeech: jest.fn(callback => setImmediate(callback, false)),
};
NativeModules.Voice = nativeVoice;
const { createSpeechRecognizer } = require('./speechRecognizer');

const recognizer = createSpeechRecognizer();

async function flushNativeCalls() {
  await new Promise(setImmediate);
  await new Promise(setImmediate);
}

async function startRecognition(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listeners = {
    onTranscript: jest.fn(),
    onLevel: jest.fn(),
    onEnd: jest.fn(),
  };
  recognizer.startRecognition('tr', listeners);
  await flushNativeCalls();
  return listeners;
}

afterEach(async () => {
  recognizer.cancelRecognition();
  await flushNativeCalls();
  jest.clearAllMocks();
});

it('starts in the speech locale without a permission prompt of its own', async () => {
  await startRecognition('android');

  expect(nativeVoice.startSpeech).toHaveBeenCalledWith(
    'tr-TR',
    expect.objectContaining({
      REQUEST_PERMISSIONS_AUTO: false,
      EXTRA_PARTIAL_RESULTS: true,
    }),
    expect.any(Function),
  );
});

it('waits on Android for the result that follows the end of speech', async () => {
  const { onTranscript, onEnd } = await startRecognition('android');

  DeviceEventEmitter.emit('onSpeechEnd', { error: false });
  DeviceEventEmitter.emit('onSpeechResults', {
    value: ['iki çay', 'iki çayı'],
  });

  expect(onTranscript.mock.calls).toEqual([['iki çay']]);
  expect(onEnd.mock.calls).toEqual([[null]]);
});

it('treats every iOS result as partial until the end event', async () => {
  const { onTranscript, onEnd } = await startRecognition('ios');

  DeviceEventEmitter.emit('onSpeechResults', { value: ['iki'] });
  DeviceEventEmitter.emit('onSpeechResults', { value: ['iki çay'] });
  DeviceEventEmitter.emit('onSpeechEnd');

  expect(onTranscript.mock.calls).toEqual([['iki'], ['iki çay']]);
  expect(onEnd.mock.calls).toEqual([[null]]);
});

it('reports an empty result list as an empty transcript', async () => {
  const { onTranscript } = await startRecognition('android');

  DeviceEventEmitter.emit('onSpeechPartialResults', { value: [] });

  expect(onTranscript.mock.calls).toEqual([['']]);
});

it.each([
  ['android', { code: '2', message: '2/Network error' }, 'network'],
  ['android', { code: '7', message: '7/No match' }, 'no_speech'],
  ['android', { code: '8', message: '8/RecognitionService busy' }, 'busy'],
  ['android', { code: '12' }, 'language_unsupported'],
  [
    'ios',
    { code: 'recognition_fail', message: '1110/No speech detected' },
    'no_speech',
  ],
  [
    'ios',
    {
      code: 'recognition_fail',
      message: '201/Siri and Dictation are disabled',
    },
    'unavailable',
  ],
  ['ios', { code: 'unsupported_locale' }, 'language_unsupported'],
  [
    'ios',
    { message: 'Speech recognition is not available now' },
    'unavailable',
  ],
])('maps the %s error %j to %s', async (platform, error, expected) => {
  const { onEnd } = await startRecognition(platform);

  DeviceEventEmitter.emit('onSpeechError', { error });

  expect(onEnd.mock.calls).toEqual([[expected]]);
});

it('reports a failed start as unavailable', async () => {
  nativeVoice.startSpeech.mockImplementationOnce((locale, options, callback) =>
    callback('no recognition service'),
  );

  const { onEnd } = await startRecognition('android');

  expect(onEnd.mock.calls).toEqual([['unavailable']]);
});

it('scales the volume to the range from 0 to 1', async () => {
  const { onLevel } = await startRecognition('android');

  [-2, 5, 12].forEach(value =>
    DeviceEventEmitter.emit('onSpeechVolumeChanged', { value }),
  );

  expect(onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

it('sends events to the latest listeners only', async () => {
  const first = await startRecognition('ios');
  const second = await startRecognition('ios');

  DeviceEventEmitter.emit('onSpeechResults', { value: ['merhaba'] });

  expect(first.onTranscript).not.toHaveBeenCalled();
  expect(second.onTranscript.mock.calls).toEqual([['merhaba']]);
});

it('ignores an event that arrives during a cancellation', async () => {
  const { onEnd } = await startRecognition('android');

  recognizer.cancelRecognition();
  DeviceEventEmitter.emit('onSpeechError', { error: { code: '5' } });

  expect(onEnd).not.toHaveBeenCalled();
});

it('keeps the native recogniser for the final result after a stop', async () => {
  await startRecognition('ios');

  recognizer.stopRecognition();
  await flushNativeCalls();

  expect(nativeVoice.stopSpeech).toHaveBeenCalledTimes(1);
  expect(nativeVoice.destroySpeech).not.toHaveBeenCalled();
});

it('releases the native recogniser when it ends', async () => {
  await startRecognition('ios');

  DeviceEventEmitter.emit('onSpeechEnd');
  await flushNativeCalls();

  expect(nativeVoice.destroySpeech).toHaveBeenCalledTimes(1);
});
