import Clipboard from '@react-native-clipboard/clipboard';

import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => 'çay',
  setString: jest.fn(),
}));

it('reads text', async () => {
  expect(await createClipboard().readText()).toBe('çay');
});

it('writes text', () => {
  createClipboard().writeText('su');

  expect(Clipboard.setString).toHaveBeenCalledWith('su');
});
