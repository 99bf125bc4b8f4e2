import { launchImageLibrary } from 'react-native-image-picker';

import { createGallery } from './gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickPhoto(response) {
  launchImageLibrary.mockResolvedValue(response);
  return createGallery().pickPhoto({ maxDimension: 2048 });
}

it('asks for one photo, limited on both sides', async () => {
  await pickPhoto({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.9,
  });
});

it('converts the file URL to a path', async () => {
  expect(
    await pickPhoto({ assets: [{ uri: 'file:///tmp/my%20menu.jpg' }] }),
  ).toBe('/tmp/my menu.jpg');
});

it('resolves to null on a cancellation', async () => {
  expect(await pickPhoto({ didCancel: true })).toBeNull();
});

it.each([
  [{ errorCode: 'permission' }, 'photos_denied'],
  [{ errorCode: 'others' }, 'image_unreadable'],
  [{ assets: [] }, 'image_unreadable'],
])('rejects the response %j with %s', async (response, code) => {
  await expect(pickPhoto(response)).rejects.toMatchObject({ code });
});
