import { FileSystem } from 'react-native-file-access';

import { readExifOrientation } from './exifOrientation';

jest.mock('react-native-file-access', () => ({
  FileSystem: { readFileChunk: jest.fn() },
}));

const EXIF_START = 'ffd8 ffe1 002e 457869660000';

it.each([
  [
    'big-endian data',
    `${EXIF_START} 4d4d002a00000008 0001 011200030000000100060000`,
    6,
  ],
  [
    'little-endian data',
    `${EXIF_START} 49492a0008000000 0200 000103000100000000080000 120103000100000008000000`,
    8,
  ],
  ['data without the tag', `${EXIF_START} 4d4d002a00000008 0000`, null],
  ['a file without EXIF data', 'ffd8 ffe0 0010 4a46494600', null],
])('reads the orientation from %s', async (_, hex, expected) => {
  FileSystem.readFileChunk.mockResolvedValue(
    Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64'),
  );

  expect(await readExifOrientation('/cache/a.jpg')).toBe(expected);
});
