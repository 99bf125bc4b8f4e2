import notifee from '@notifee/react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { LOW: 2 },
  AndroidStyle: { BIGTEXT: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getTriggerNotificationIds: async () => ['daily-2027-01-16'],
    onBackgroundEvent: jest.fn(),
  },
}));

function scheduleNotification() {
  return createNotifications().scheduleNotifications(
    [{ id: 'a', timestamp: 1800000000000, title: 'Çay', body: 'Tea' }],
    { channelName: 'Daily fact' },
  );
}

it('creates a silent Android channel', async () => {
  await scheduleNotification();

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'daily',
    name: 'Daily fact',
    importance: 2,
  });
});

it('schedules a timestamp trigger that opens the app', async () => {
  await scheduleNotification();

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      id: 'a',
      title: 'Çay',
      body: 'Tea',
      android: expect.objectContaining({
        channelId: 'daily',
        pressAction: { id: 'default' },
      }),
    },
    { type: 0, timestamp: 1800000000000 },
  );
});

it('lists the pending IDs', async () => {
  expect(await createNotifications().listPendingIds()).toEqual([
    'daily-2027-01-16',
  ]);
});

it('cancels every pending notification', async () => {
  await createNotifications().cancelPending();

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});
