import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { computeDownscaledSize } from '../services/scan/imageSize';
import { readExifOrientation } from './exifOrientation';

const JPEG_QUALITY = 85;
const WHITE = { r: 1, g: 1, b: 1 };
// For each EXIF orientation: mirror first, then rotate clockwise.
const CORRECTIONS = {
  2: { isMirrored: true },
  3: { degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { degrees: 270 },
};

export function createImageEditor() {
  return {
    /** Writes an upright JPEG without metadata, and creates its directory. Resolves to its `{ width, height }`. */
    async saveDownscaledCopy(sourcePath, targetPath, maxDimension) {
      const source = await Images.loadFromFileAsync(sourcePath);
      const size = computeDownscaledSize(source, maxDimension);
      const resized = await source.resizeAsync(size.width, size.height);
      // iOS applies the orientation when it resizes. Android's BitmapFactory ignores it.
      const upright =
        Platform.OS === 'android'
          ? await applyOrientation(
              resized,
              await readExifOrientation(sourcePath),
            )
          : resized;
      const opaque = await drawOnWhite(upright);
      await opaque.saveToFileAsync(targetPath, 'jpg', JPEG_QUALITY);
      return { width: opaque.width, height: opaque.height };
    },

    /** Resolves to the `FormData` value that uploads the JPEG at `path`. */
    createUploadPart: async path => ({
      uri: `file://${path}`,
      name: 'image.jpg',
      type: 'image/jpeg',
    }),
  };
}

async function applyOrientation(image, orientation) {
  const { isMirrored, degrees } = CORRECTIONS[orientation] ?? {};
  const unmirrored = isMirrored ? await image.mirrorHorizontallyAsync() : image;
  return degrees ? unmirrored.rotateAsync(degrees, false) : unmirrored;
}

/** Android encodes transparent pixels as black in a JPEG, which would hide dark text. */
async function drawOnWhite(image) {
  const { width, height } = image;
  // Without an alpha channel, Android allocates only 16 bits for a pixel.
  const background = await Images.createBlankImageAsync(
    width,
    height,
    true,
    WHITE,
  );
  return background.renderIntoAsync(image, 0, 0, width, height);
}
