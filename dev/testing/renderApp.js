import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createTestDevice } from './createTestDevice';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app on a test device, with fake timers. `options` are those of `createTestDevice`, and `now`. */
export async function renderApp({
  now = new Date(2027, 0, 15, 9, 30),
  ...options
} = {}) {
  const device = await createTestDevice(options);
  jest.useFakeTimers({ now });
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App adapters={device.adapters} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  return {
    ...device,
    setControls: state => act(async () => device.controls.setState(state)),
  };
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Presses twice before the screen has rendered the first press. */
export async function doublePressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
