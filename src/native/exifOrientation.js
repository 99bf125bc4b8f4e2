import { FileSystem } from 'react-native-file-access';

const HEADER_BYTE_COUNT = 64 * 1024;
const EXIF_SIGNATURE = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTE_COUNT = 12;

/** Resolves to the EXIF orientation of a JPEG file, from 1 to 8, or to null if it has none. */
export async function readExifOrientation(path) {
  const header = global.atob(
    await FileSystem.readFileChunk(path, 0, HEADER_BYTE_COUNT, 'base64'),
  );
  const signatureIndex = header.indexOf(EXIF_SIGNATURE);
  if (signatureIndex === -1) {
    return null;
  }
  // A TIFF structure follows: the byte order, the offset of a directory, and there an entry count and the entries.
  const bytes = Uint8Array.from(
    header.slice(signatureIndex + EXIF_SIGNATURE.length),
    character => character.charCodeAt(0),
  );
  const tiff = new DataView(bytes.buffer);
  const isLittleEndian = String.fromCharCode(bytes[0]) === 'I';
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}
