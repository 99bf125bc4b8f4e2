import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { MENU_ROUTES } from '../../../dev/testing/scans';

async function openCamera({ routes, ...options } = {}) {
  const app = await renderApp({
    routes: { ...MENU_ROUTES, ...routes },
    ...options,
  });
  await pressControl('Camera');
  await screen.findByRole('button', { name: 'Choose a photo' });
  return {
    ...app,
    getLastCameraEvent: () =>
      app.events.findLast(event => event.type.startsWith('camera')),
    countUploads: () =>
      app.requests.filter(request => request.path === '/ocr').length,
  };
}

describe('the viewfinder', () => {
  it('uploads one photo for a double tap', async () => {
    const { countUploads } = await openCamera();
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await screen.findByText('Copy all');

    expect(countUploads()).toBe(1);
  });

  it('returns after Retake with one scan fewer', async () => {
    await openCamera();
    await pressControl('Take photo');

    await pressControl('Retake');

    expect(screen.getByText('2 left today')).toBeOnTheScreen();
  });

  it('returns from a result on the back button of Android', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openCamera();
    await pressControl('Take photo');
    await screen.findByText('Copy all');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(
      screen.getByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });

  it('is skipped by the Close button of a result', async () => {
    await openCamera();
    await pressControl('Take photo');
    await screen.findByText('Copy all');

    await pressControl('Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('captures with the flash once it is on', async () => {
    const { events } = await openCamera();

    await pressControl('Flash', 'switch');
    await pressControl('Take photo');

    expect(events).toContainEqual({ type: 'cameraCapture', isFlashOn: true });
  });

  it('hides the flash on a device without one', async () => {
    await openCamera({ controls: { hasFlash: false } });

    expect(screen.queryByRole('switch', { name: 'Flash' })).toBeNull();
  });

  it('focuses on a tapped point', async () => {
    const { getLastCameraEvent } = await openCamera();

    act(() =>
      fireGestureHandler(getByGestureTestId('focus-tap'), [
        { state: State.ACTIVE, x: 120, y: 300 },
      ]),
    );

    expect(getLastCameraEvent()).toEqual({
      type: 'cameraFocus',
      x: 120,
      y: 300,
    });
  });

  it('stops in the background', async () => {
    const { setControls, getLastCameraEvent } = await openCamera();

    await setControls({ isForeground: false });

    expect(getLastCameraEvent().type).toBe('cameraStop');
  });

  it('resumes in the foreground', async () => {
    const { setControls, getLastCameraEvent } = await openCamera();
    await setControls({ isForeground: false });

    await setControls({ isForeground: true });

    expect(getLastCameraEvent().type).toBe('cameraStart');
  });

  it('stops behind another screen', async () => {
    const { getLastCameraEvent } = await openCamera();

    await pressControl(/: English$/);

    expect(getLastCameraEvent().type).toBe('cameraStop');
  });
});

describe('access to the camera', () => {
  it('asks for the permission on opening', async () => {
    const { events } = await openCamera({
      controls: { cameraPermission: 'requestable' },
    });

    expect(events).toContainEqual({ type: 'permissionPrompt', name: 'camera' });
  });

  it('offers the system settings after a denial', async () => {
    const { events } = await openCamera({
      controls: { cameraPermission: 'requestable', promptAnswer: 'denied' },
    });

    await pressControl('Open Settings');

    expect(events).toContainEqual({ type: 'openSettings' });
  });

  it('starts once the permission is granted in the settings', async () => {
    const { setControls } = await openCamera({
      controls: { cameraPermission: 'denied' },
    });

    await setControls({ isForeground: false, cameraPermission: 'granted' });
    await setControls({ isForeground: true });

    expect(
      screen.getByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });

  it('translates from the gallery on a device without a camera', async () => {
    await openCamera({ controls: { hasCamera: false } });

    await pressControl('Choose a photo');

    expect(await screen.findByText('Copy all')).toBeOnTheScreen();
  });

  it('restarts a failed session', async () => {
    const { setControls } = await openCamera({
      controls: { cameraFault: 'session' },
    });
    await setControls({ cameraFault: 'none' });

    await pressControl('Retry');

    expect(
      await screen.findByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('explains a failed capture', async () => {
    await openCamera({ controls: { cameraFault: 'capture' } });

    await pressControl('Take photo');

    expect(await screen.findByText('The photo wasn’t taken')).toBeOnTheScreen();
  });

  it('says that it needs a connection before a photo is taken', async () => {
    await openCamera({ controls: { isAirplaneMode: true } });

    expect(
      screen.getByText('Translating a photo needs a connection.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['That took too long', { serverFault: 'timeout' }],
    ['You’re offline', { isAirplaneMode: true }],
  ])('retries the same photo after "%s"', async (title, controls) => {
    const { setControls } = await openCamera({ controls });
    await pressControl('Take photo');
    await screen.findByRole('heading', { name: title });
    await setControls({ serverFault: 'none', isAirplaneMode: false });

    await pressControl('Retry');

    expect(await screen.findByText('Copy all')).toBeOnTheScreen();
  });

  it('charges nothing for a cancelled scan', async () => {
    let sendResponse;
    await openCamera({
      routes: {
        '/ocr': () => new Promise(resolve => (sendResponse = resolve)),
      },
    });
    await pressControl('Take photo');

    await pressControl('Cancel');
    await act(async () => sendResponse(MENU_ROUTES['/ocr']()));

    expect(screen.getByText('3 left today')).toBeOnTheScreen();
  });

  it('opens the paywall instead of capturing when the quota is exhausted', async () => {
    const { countUploads } = await openCamera({
      stores: { usage: { date: '2027-01-15', imageScansUsed: 3 } },
    });

    await pressControl('Take photo');

    expect(
      await screen.findByRole('button', { name: /^Restore/ }),
    ).toBeOnTheScreen();
    expect(countUploads()).toBe(0);
  });
});
