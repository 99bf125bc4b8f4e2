import { Share } from 'react-native';
import FileShare from 'react-native-share';

export function createSharing() {
  return {
    shareText: message => Share.share({ message }),
    // React Native's own Share sends no files on Android.
    shareFile: ({ path, mimeType }) =>
      FileShare.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      }),
  };
}
