import { launchImageLibrary } from 'react-native-image-picker';

import { AppError } from '../utils/AppError';

export function createGallery() {
  return {
    /** Resolves to the path of a temporary copy of one photo, or to null if the user cancels. */
    async pickPhoto({ maxDimension }) {
      const { didCancel, errorCode, assets } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: 1,
        maxWidth: maxDimension,
        maxHeight: maxDimension,
        quality: 0.9,
      });
      if (didCancel) {
        return null;
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        throw new AppError(
          errorCode === 'permission' ? 'photos_denied' : 'image_unreadable',
        );
      }
      return decodeURIComponent(uri.replace('file://', ''));
    },
  };
}
