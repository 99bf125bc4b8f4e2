import { useEffect, useImperativeHandle } from 'react';

import { AppError } from '../../src/utils/AppError';
import { waitForDelay } from '../../src/utils/cancellation';
import { createFakePhoto } from './imageEditor';

const FOCUS_DURATION_MS = 600;

/** `cameraScene` names a sample photo. `cameraFault` is `none`, `session` or `capture`. */
export const CAMERA_CONTROLS = {
  hasCamera: true,
  hasFlash: true,
  cameraScene: 'menu',
  cameraFault: 'none',
};

/** `renderScene` draws what the camera points at, and `readScene` resolves to the bytes of a photo of it. */
export function createFakeCamera({
  controls,
  files,
  recordEvent,
  renderScene = () => null,
  readScene = createFakePhoto,
}) {
  const handle = {
    async focusOnPoint(point) {
      recordEvent('cameraFocus', point);
      await waitForDelay(FOCUS_DURATION_MS);
    },
    async capturePhoto({ isFlashOn }) {
      if (controls.getState().cameraFault === 'capture') {
        throw new AppError('capture_failed');
      }
      recordEvent('cameraCapture', { isFlashOn });
      const path = `${files.cacheDirectory}/captured-photo`;
      await files.writeBytes(path, await readScene());
      return path;
    },
  };

  function Preview({ ref, isActive, onError }) {
    useImperativeHandle(ref, () => handle);

    useEffect(() => {
      if (isActive) {
        recordEvent('cameraStart');
        return () => recordEvent('cameraStop');
      }
    }, [isActive]);

    useEffect(() => {
      if (controls.getState().cameraFault === 'session') {
        onError(new Error('simulated camera session error'));
      }
    }, [onError]);

    return renderScene();
  }

  return {
    async findDevice() {
      const { hasCamera, hasFlash } = controls.getState();
      return hasCamera ? { hasFlash } : null;
    },
    Preview,
  };
}
