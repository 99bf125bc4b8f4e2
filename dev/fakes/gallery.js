import { AppError } from '../../src/utils/AppError';
import { createFakePhoto } from './imageEditor';

/** `choosePhoto` stands for the system's picker. It resolves to a file's bytes, or to null for a cancellation. */
export function createFakeGallery({
  controls,
  files,
  choosePhoto = createFakePhoto,
}) {
  return {
    async pickPhoto() {
      if (controls.getState().photosPermission === 'denied') {
        throw new AppError('photos_denied');
      }
      const bytes = await choosePhoto();
      if (!bytes) {
        return null;
      }
      const path = `${files.cacheDirectory}/picked-photo`;
      await files.writeBytes(path, bytes);
      return path;
    },
  };
}
