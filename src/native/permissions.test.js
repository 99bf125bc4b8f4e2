import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const permissions = createPermissions();

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
])(
  'reports the notification status %s as %s',
  async (status, expectedStatus) => {
    checkNotifications.mockResolvedValue({ status, settings: {} });

    expect(await permissions.checkPermission('notifications')).toBe(
      expectedStatus,
    );
  },
);

it('reports a refused notification prompt as denied', async () => {
  requestNotifications.mockResolvedValue({ status: 'denied', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('denied');
});

it('reports the microphone as denied on iOS when speech recognition is blocked', async () => {
  checkMultiple.mockResolvedValue({
    'ios.permission.MICROPHONE': 'granted',
    'ios.permission.SPEECH_RECOGNITION': 'blocked',
  });

  expect(await permissions.checkPermission('microphone')).toBe('denied');
});

it('requests speech recognition with the microphone on iOS', async () => {
  await permissions.requestPermission('microphone');

  expect(requestMultiple).toHaveBeenCalledWith([
    'ios.permission.MICROPHONE',
    'ios.permission.SPEECH_RECOGNITION',
  ]);
});

it('passes no press event to the system settings', async () => {
  await permissions.openSettings({ nativeEvent: {} });

  expect(openSettings).toHaveBeenCalledWith();
});
