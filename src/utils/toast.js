import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message) {
  presentToast({ type: 'success', text1: message, visibilityTime: 2000 });
}

export function showErrorToast(message) {
  presentToast({ type: 'error', text1: message, visibilityTime: 5000 });
}

function presentToast(options) {
  Toast.show(options);
  AccessibilityInfo.announceForAccessibility(options.text1);
}
