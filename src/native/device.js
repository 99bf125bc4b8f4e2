import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState, Linking } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { getCurrencies, getLocales } from 'react-native-localize';

export function createDevice() {
  // NetInfo's reachability probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getAppVersion: () => DeviceInfo.getVersion(),
    getCurrencyCode: () => getCurrencies()[0],
    getLanguageTag: () => getLocales()[0].languageTag,
    openUrl: url => Linking.openURL(url),
    // Applies to the system's views inside the app, such as the share sheet and the text selection menu.
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    // `isConnected` is null while unknown, and then a request is worth trying.
    watchConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    // iOS is `inactive` under a system prompt, while the app is still visible.
    watchForeground: listener =>
      AppState.addEventListener('change', state =>
        listener(state !== 'background'),
      ),
  };
}
