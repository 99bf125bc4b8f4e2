import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { AppError } from '../utils/AppError';

// The smallest common resolution that exceeds the size of an upload.
const PHOTO_OPTIONS = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
};

export function createCamera() {
  return {
    /** Resolves to the back camera, which has `hasFlash`, or to null. */
    findDevice: async () => (await getDefaultCameraDevice('back')) ?? null,
    Preview,
  };
}

/**
 * Fills its parent with the view of `device`, and zooms on a pinch. `ref` has `focusOnPoint({ x, y })`, and
 * `capturePhoto({ isFlashOn })`, which resolves to the path of a temporary file.
 */
function Preview({ ref, device, isActive, onError }) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    focusOnPoint: point => cameraRef.current.focusTo(point),
    async capturePhoto({ isFlashOn }) {
      try {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: isFlashOn ? 'on' : 'off' },
          {},
        );
        return filePath;
      } catch (cause) {
        throw new AppError('capture_failed', { cause });
      }
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      resizeMode="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
