import { version } from '../../package.json';

export const DEVICE_CONTROLS = {
  languageTag: 'en-US',
  currencyCode: 'USD',
  isForeground: true,
  nativeAppearance: 'system',
  clipboardText: '',
};

export function createFakeDevice({ controls, recordEvent }) {
  function watchControl(name, listener) {
    listener(controls.getState()[name]);
    controls.subscribe((state, previousState) => {
      if (state[name] !== previousState[name]) {
        listener(state[name]);
      }
    });
  }

  return {
    getAppVersion: () => version,
    getCurrencyCode: () => controls.getState().currencyCode,
    getLanguageTag: () => controls.getState().languageTag,
    openUrl: async url => recordEvent('openUrl', { url }),
    setAppearance: nativeAppearance => controls.setState({ nativeAppearance }),
    watchConnectivity: listener =>
      watchControl('isAirplaneMode', isAirplaneMode =>
        listener(!isAirplaneMode),
      ),
    watchForeground: listener => watchControl('isForeground', listener),
  };
}
