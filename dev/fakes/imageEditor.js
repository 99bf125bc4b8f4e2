import { computeDownscaledSize } from '../../src/services/scan/imageSize';

/** Tests have no image codec, so the content of an image file is its size as JSON. */
export function createFakePhoto() {
  return new TextEncoder().encode('{"width":3024,"height":4032}');
}

export function createFakeImageEditor({
  files,
  downscaleImage = downscaleFakePhoto,
}) {
  return {
    async saveDownscaledCopy(sourcePath, targetPath, maxDimension) {
      const { bytes, size } = await downscaleImage(
        await files.readBytes(sourcePath),
        maxDimension,
      );
      await files.writeBytes(targetPath, bytes);
      return size;
    },
    createUploadPart: async path =>
      new Blob([await files.readBytes(path)], { type: 'image/jpeg' }),
  };
}

function downscaleFakePhoto(bytes, maxDimension) {
  const size = computeDownscaledSize(
    JSON.parse(new TextDecoder().decode(bytes)),
    maxDimension,
  );
  return { size, bytes: new TextEncoder().encode(JSON.stringify(size)) };
}
