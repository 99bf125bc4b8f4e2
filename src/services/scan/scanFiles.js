import uuid from 'react-native-uuid';

import { AppError } from '../../utils/AppError';

export const MAX_IMAGE_DIMENSION = 2048;
const MAX_THUMBNAIL_DIMENSION = 320;

/** The files of a scan: its temporary image, and the thumbnail of its History entry. */
export function createScanFiles({ files, imageEditor }) {
  const imageDirectory = `${files.cacheDirectory}/scans`;
  // An image remains there if the system terminated the app during a scan.
  const initialCleanup = attemptDeletion(imageDirectory);

  /** Never rejects: a failed deletion must not fail a scan. */
  function attemptDeletion(path) {
    return Promise.allSettled([files.deletePath(path)]);
  }

  return {
    /** Replaces the file at `sourcePath` with a downscaled copy without metadata. Resolves to `{ path, width, height }`. */
    async prepareImage(sourcePath) {
      await initialCleanup;
      const path = `${imageDirectory}/${uuid.v4()}.jpg`;
      try {
        const size = await imageEditor.saveDownscaledCopy(
          sourcePath,
          path,
          MAX_IMAGE_DIMENSION,
        );
        return { path, ...size };
      } catch (cause) {
        await attemptDeletion(path);
        throw new AppError('image_unreadable', { cause });
      } finally {
        await attemptDeletion(sourcePath);
      }
    },

    deleteImage: image => attemptDeletion(image.path),

    /** Resolves to a path relative to the data directory, or to null if the thumbnail cannot be written. */
    async saveThumbnail(image) {
      const relativePath = `thumbnails/${uuid.v4()}.jpg`;
      const path = `${files.dataDirectory}/${relativePath}`;
      try {
        await imageEditor.saveDownscaledCopy(
          image.path,
          path,
          MAX_THUMBNAIL_DIMENSION,
        );
        return relativePath;
      } catch {
        await attemptDeletion(path);
        return null;
      }
    },

    async deleteThumbnail(relativePath) {
      if (relativePath) {
        await attemptDeletion(`${files.dataDirectory}/${relativePath}`);
      }
    },
  };
}
