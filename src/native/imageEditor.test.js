import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { readExifOrientation } from './exifOrientation';
import { createImageEditor } from './imageEditor';

jest.mock('react-native-nitro-image', () => ({ Images: {} }));
jest.mock('./exifOrientation', () => ({ readExifOrientation: jest.fn() }));

/** Saves a copy of a landscape image. Resolves to its `size` and the `operations` that produced the file. */
async function saveCopy({
  platform = 'android',
  orientation = null,
  width = 4000,
  height = 3000,
} = {}) {
  const operations = [];
  function createImage(size, operation) {
    operations.push(operation);
    return {
      ...size,
      resizeAsync: async (newWidth, newHeight) =>
        createImage({ width: newWidth, height: newHeight }, 'resize'),
      mirrorHorizontallyAsync: async () => createImage(size, 'mirror'),
      rotateAsync: async degrees =>
        createImage(
          degrees === 180 ? size : { width: size.height, height: size.width },
          `rotate ${degrees}`,
        ),
      renderIntoAsync: async () => createImage(size, 'draw'),
      saveToFileAsync: async (path, format) =>
        operations.push(`save ${format} ${path}`),
    };
  }
  jest.replaceProperty(Platform, 'OS', platform);
  readExifOrientation.mockResolvedValue(orientation);
  Images.loadFromFileAsync = async () => createImage({ width, height }, 'load');
  Images.createBlankImageAsync = async (
    blankWidth,
    blankHeight,
    _hasAlpha,
    { r, g, b },
  ) =>
    createImage(
      { width: blankWidth, height: blankHeight },
      `fill ${r} ${g} ${b}`,
    );

  const size = await createImageEditor().saveDownscaledCopy(
    '/a.png',
    '/b.jpg',
    2048,
  );
  return { size, operations };
}

it('limits the longer side', async () => {
  expect((await saveCopy()).size).toEqual({ width: 2048, height: 1536 });
});

it('does not enlarge a small image', async () => {
  expect((await saveCopy({ width: 640, height: 480 })).size).toEqual({
    width: 640,
    height: 480,
  });
});

it('encodes a JPEG on a white background', async () => {
  expect((await saveCopy()).operations).toEqual([
    'load',
    'resize',
    'fill 1 1 1',
    'draw',
    'save jpg /b.jpg',
  ]);
});

it('reports the upright size', async () => {
  expect((await saveCopy({ orientation: 6 })).size).toEqual({
    width: 1536,
    height: 2048,
  });
});

it.each([
  ['android', 3, ['rotate 180']],
  ['android', 5, ['mirror', 'rotate 270']],
  ['android', 6, ['rotate 90']],
  ['android', 8, ['rotate 270']],
  ['ios', 6, []],
])(
  'on %s corrects orientation %i with %j',
  async (platform, orientation, expected) => {
    const { operations } = await saveCopy({ platform, orientation });

    expect(operations.filter(name => /^(mirror|rotate)/.test(name))).toEqual(
      expected,
    );
  },
);

it('describes an upload by its file URL', async () => {
  expect(await createImageEditor().createUploadPart('/cache/a.jpg')).toEqual({
    uri: 'file:///cache/a.jpg',
    name: 'image.jpg',
    type: 'image/jpeg',
  });
});
