import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

// The system's photo picker needs no permission.
const SYSTEM_PERMISSIONS = Platform.select({
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  },
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    microphone: [
      PERMISSIONS.IOS.MICROPHONE,
      PERMISSIONS.IOS.SPEECH_RECOGNITION,
    ],
  },
});

/** A permission's `name` is `camera`, `microphone` or `notifications`. */
export function createPermissions() {
  return {
    /** Resolves to `granted`, `requestable` or `denied`. */
    async checkPermission(name) {
      const results = await checkSystemPermissions(name);
      const missingResults = results.filter(
        result => result !== RESULTS.GRANTED,
      );
      if (missingResults.length === 0) {
        return 'granted';
      }
      // The library's DENIED means that the system may still show its prompt.
      return missingResults.every(result => result === RESULTS.DENIED)
        ? 'requestable'
        : 'denied';
    },

    /** Resolves to `granted` or `denied`. */
    async requestPermission(name) {
      const results = await requestSystemPermissions(name);
      return results.every(result => result === RESULTS.GRANTED)
        ? 'granted'
        : 'denied';
    },

    openSettings: () => openSettings(),
  };
}

async function checkSystemPermissions(name) {
  return name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(SYSTEM_PERMISSIONS[name]));
}

async function requestSystemPermissions(name) {
  return name === 'notifications'
    ? [(await requestNotifications(['alert'])).status]
    : Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name]));
}
