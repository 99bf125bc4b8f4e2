import { Share } from 'react-native';
import FileShare from 'react-native-share';

import { createSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares text through the system sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createSharing().shareText('Merhaba');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Merhaba' });
});

it('shares a file by URL, and treats a dismissal as no error', async () => {
  await createSharing().shareFile({
    path: '/cache/a.csv',
    mimeType: 'text/csv',
  });

  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
