import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState } from 'react-native';

import { createDevice } from './device';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-localize', () => ({
  getCurrencies: () => ['EUR', 'USD'],
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-US' }],
}));

it('reports the preferred locale', () => {
  expect(createDevice().getLanguageTag()).toBe('de-AT');
});

it('reports the preferred currency', () => {
  expect(createDevice().getCurrencyCode()).toBe('EUR');
});

it('disables the reachability probe', () => {
  createDevice();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  createDevice().watchConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the state %s as isForeground=%s', (state, expected) => {
  const listener = jest.fn();
  createDevice().watchForeground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])(
  'applies the appearance %s as the color scheme %s',
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createDevice().setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
