import { AppError } from './AppError';

export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

/** Resolves after `durationMs`, or rejects with `cancelled` as soon as `signal` aborts. */
export function waitForDelay(durationMs, signal) {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
    function handleAbort() {
      clearTimeout(timer);
      reject(new AppError('cancelled'));
    }
    signal?.addEventListener('abort', handleAbort);
  });
}
