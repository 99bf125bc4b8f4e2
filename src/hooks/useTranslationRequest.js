import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

const IDLE_STATE = { status: 'idle', request: null, result: null, error: null };

/**
 * Runs `translate(request, { signal, onPreparing })` for one screen. A new request cancels the previous one,
 * a repeat of the current one is ignored, and an exhausted quota opens the Paywall.
 *
 * `status` is `idle`, `pending`, `preparing`, `success` or `error`.
 * `submitRequest` resolves to the result, or to null if there is no new one.
 */
export function useTranslationRequest(translate) {
  const navigation = useNavigation();
  const [state, setState] = useState(IDLE_STATE);
  const currentRef = useRef(null);

  const resetRequest = useCallback(() => {
    currentRef.current?.controller.abort();
    currentRef.current = null;
    setState(IDLE_STATE);
  }, []);

  const submitRequest = useCallback(
    async request => {
      if (shallow(currentRef.current?.request, request)) {
        return null;
      }
      resetRequest();
      const controller = new AbortController();
      const { signal } = controller;
      const setStatus = (status, outcome) =>
        setState({ ...IDLE_STATE, status, request, ...outcome });
      currentRef.current = { request, controller };
      setStatus('pending');

      const { result, error } = await translate(request, {
        signal,
        onPreparing: () => setStatus('preparing'),
      }).then(
        value => ({ result: value }),
        reason => ({ error: reason }),
      );
      if (signal.aborted) {
        return null;
      }
      if (!error) {
        setStatus('success', { result });
        return result;
      }
      resetRequest();
      if (error.code === 'quota_exceeded') {
        navigation.navigate('Paywall', { reason: error.details.kind });
      } else {
        setStatus('error', { error });
      }
      return null;
    },
    [translate, navigation, resetRequest],
  );

  useEffect(() => resetRequest, [resetRequest]);

  return {
    ...state,
    isBusy: state.status === 'pending' || state.status === 'preparing',
    submitRequest,
    resetRequest,
  };
}
