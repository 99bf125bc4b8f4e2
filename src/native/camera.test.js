import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { createCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function renderPreview(capturePhotoToFile) {
  const { Preview } = createCamera();
  const ref = createRef();
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  render(<Preview ref={ref} device={{ id: 'back' }} isActive />);
  return { preview: ref.current, cameraProps: Camera.mock.lastCall[0] };
}

it('finds no device on a phone without a back camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  expect(await createCamera().findDevice()).toBeNull();
});

it('runs the device with pinch zoom', () => {
  expect(renderPreview().cameraProps).toMatchObject({
    device: { id: 'back' },
    isActive: true,
    enableNativeZoomGesture: true,
  });
});

it('requests JPEG instead of the native container', () => {
  renderPreview();

  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});

it('captures to a file with the flash', async () => {
  const capturePhotoToFile = jest
    .fn()
    .mockResolvedValue({ filePath: '/tmp/a.jpg' });

  const path = await renderPreview(capturePhotoToFile).preview.capturePhoto({
    isFlashOn: true,
  });

  expect(path).toBe('/tmp/a.jpg');
  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

it('reports a failed capture', async () => {
  const { preview } = renderPreview(
    jest.fn().mockRejectedValue(new Error('Camera is closed')),
  );

  await expect(
    preview.capturePhoto({ isFlashOn: false }),
  ).rejects.toMatchObject({ code: 'capture_failed' });
});

it('focuses on a point of the view', async () => {
  const { preview, cameraProps } = renderPreview();
  const focusTo = jest.fn();
  cameraProps.ref.current = { focusTo };

  await preview.focusOnPoint({ x: 10, y: 20 });

  expect(focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
});
