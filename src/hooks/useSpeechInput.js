import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '../context/ServicesContext';
import { startDictation } from '../services/speech/dictation';
import { useIsForeground } from './useDeviceStatus';
import { usePermission } from './usePermission';

const IDLE_STATE = {
  status: 'idle',
  language: null,
  transcript: '',
  errorCode: null,
};
// Without a connection, recognisers report missing speech data with either of these codes.
const AMBIGUOUS_OFFLINE_CODES = ['language_unsupported', 'unavailable'];

/**
 * The microphone of one screen. It closes when the screen loses focus or the app enters the background.
 *
 * `status` is `idle`, `listening`, `finishing` (waiting for the final result) or `failed`. A failure keeps its
 * `language` and `transcript`, and its `errorCode` is a key of the `voice.errors` strings.
 * `level` is a shared value from 0 to 1.
 */
export function useSpeechInput() {
  const { speechRecognizer, speechSynthesizer, deviceStatus } = useServices();
  const permission = usePermission('microphone');
  const isForeground = useIsForeground();
  const level = useSharedValue(0);
  const [state, setState] = useState(IDLE_STATE);
  const dictationRef = useRef(null);

  function reportFailure({ language, transcript = '', errorCode }) {
    const isOffline =
      !deviceStatus.getState().isOnline &&
      AMBIGUOUS_OFFLINE_CODES.includes(errorCode);
    setState({
      status: 'failed',
      language,
      transcript,
      errorCode: isOffline ? 'network' : errorCode,
    });
  }

  // The system's prompt cancels the press, so the microphone stays closed even if access is granted.
  async function requestAccess(language) {
    if ((await permission.requestPermission()) === 'granted') {
      reportFailure({ language, errorCode: 'permission_prompted' });
    }
  }

  /** `onFinish` receives `{ transcript, errorCode }`, where `errorCode` is null on success. */
  function startListening(language, { onStart, onTranscript, onFinish }) {
    if (dictationRef.current) {
      return;
    }
    if (permission.status !== 'granted') {
      requestAccess(language);
      return;
    }
    speechSynthesizer.stopSpeaking();
    onStart();
    setState({ ...IDLE_STATE, status: 'listening', language });
    dictationRef.current = startDictation({
      speechRecognizer,
      language,
      onLevel: value => level.set(value),
      onTranscript(transcript) {
        setState(current => ({ ...current, transcript }));
        onTranscript?.(transcript);
      },
      onFinish(result) {
        dictationRef.current = null;
        level.set(0);
        if (result.errorCode) {
          reportFailure({ language, ...result });
        } else {
          setState(IDLE_STATE);
        }
        onFinish(result);
      },
    });
  }

  /** Does nothing unless `language` is being spoken, so that one button cannot end the turn of another. */
  function stopListening(language) {
    if (dictationRef.current?.language === language) {
      setState(current => ({ ...current, status: 'finishing' }));
      dictationRef.current.stopDictation();
    }
  }

  const interruptListening = useCallback(
    () => dictationRef.current?.interruptDictation(),
    [],
  );
  const clearFailure = useCallback(
    () =>
      setState(current => (current.status === 'failed' ? IDLE_STATE : current)),
    [],
  );
  const isMicrophoneOpen = useCallback(() => dictationRef.current !== null, []);

  useFocusEffect(useCallback(() => interruptListening, [interruptListening]));
  useEffect(() => {
    if (!isForeground) {
      interruptListening();
    }
  }, [isForeground, interruptListening]);

  return {
    ...state,
    level,
    isActive: state.status === 'listening' || state.status === 'finishing',
    isDenied: permission.status === 'denied',
    isMicrophoneOpen,
    startListening,
    stopListening,
    interruptListening,
    clearFailure,
  };
}
