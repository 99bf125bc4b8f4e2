import dayjs from 'dayjs';

import {
  createTestDevice,
  startServices,
} from '../../../dev/testing/createTestDevice';

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date(2027, 0, 15, 9, 30),
    doNotFake: ['nextTick', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

const flushUpdates = () => jest.advanceTimersByTimeAsync(0);

async function launchApp({
  notificationsOn = true,
  notificationsPermission = 'granted',
} = {}) {
  const device = await createTestDevice({
    controls: { notificationsPermission },
    stores: { settings: { notificationsOn } },
  });
  const services = await startServices(device);
  await flushUpdates();
  return {
    ...services,
    ...device,
    listTimes: () =>
      services.notifications
        .listPending()
        .map(({ timestamp }) => dayjs(timestamp).format('YYYY-MM-DD HH:mm')),
    async resumeApp(now = Date.now()) {
      device.controls.setState({ isForeground: false });
      jest.setSystemTime(now);
      device.controls.setState({ isForeground: true });
      await flushUpdates();
    },
  };
}

it('schedules one notification at noon on each of the next 45 days', async () => {
  const times = (await launchApp()).listTimes();

  expect(new Set(times).size).toBe(45);
  expect([times[0], times.at(-1)]).toEqual([
    '2027-01-16 12:00',
    '2027-03-01 12:00',
  ]);
});

it.each([{ notificationsOn: false }, { notificationsPermission: 'denied' }])(
  'schedules nothing with %j',
  async options => {
    expect((await launchApp(options)).listTimes()).toEqual([]);
  },
);

it('repeats no message within 38 days', async () => {
  const { notifications } = await launchApp();

  const bodies = notifications.listPending().map(({ body }) => body);

  expect(new Set(bodies.slice(0, 38)).size).toBe(38);
});

it('cancels everything when switched off', async () => {
  const { settings, listTimes } = await launchApp();

  settings.setState({ notificationsOn: false });
  await flushUpdates();

  expect(listTimes()).toEqual([]);
});

it('cancels everything when switched off during scheduling', async () => {
  const { settings, notifications, listTimes } = await launchApp({
    notificationsOn: false,
  });
  const { scheduleNotifications } = notifications;
  notifications.scheduleNotifications = async schedule => {
    settings.setState({ notificationsOn: false });
    await new Promise(resolve => setTimeout(resolve, 100));
    await scheduleNotifications(schedule);
  };

  settings.setState({ notificationsOn: true });
  await jest.advanceTimersByTimeAsync(200);

  expect(listTimes()).toEqual([]);
});

it('keeps the notification of the day when the app opens before noon', async () => {
  const { notifications, resumeApp } = await launchApp();
  const [expectedNotification] = notifications.listPending();

  await resumeApp(new Date(2027, 0, 16, 8));

  expect(notifications.listPending()[0]).toEqual(expectedNotification);
});

it('does not repeat a delivered notification when local time moves back before noon', async () => {
  const { settings, listTimes, resumeApp } = await launchApp();
  await resumeApp(new Date(2027, 0, 16, 13));
  jest.setSystemTime(new Date(2027, 0, 16, 10));

  settings.setState({ appLanguage: 'tr' });
  await flushUpdates();

  expect(listTimes()[0]).toBe('2027-01-17 12:00');
});

it('extends the schedule when the app resumes on a later day', async () => {
  const { listTimes, resumeApp } = await launchApp();

  await resumeApp(new Date(2027, 0, 25, 18));

  expect(listTimes().at(-1)).toBe('2027-03-11 12:00');
});

it('does not reschedule when the app resumes on the same day', async () => {
  const { events, resumeApp } = await launchApp();

  await resumeApp();

  expect(events.map(({ type }) => type)).toEqual(['scheduleNotifications']);
});

it('follows the interface language', async () => {
  const { settings, notifications } = await launchApp();

  settings.setState({ appLanguage: 'tr' });
  await flushUpdates();

  expect(notifications.listPending().map(({ title }) => title)).toContain(
    'Ünlü uyumu',
  );
});

it('retries a failed update when the app resumes', async () => {
  const { notifications, listTimes, resumeApp } = await launchApp();
  jest
    .spyOn(notifications, 'scheduleNotifications')
    .mockRejectedValueOnce(new Error('scheduler failure'));
  await resumeApp(new Date(2027, 0, 20, 18));

  await resumeApp();

  expect(listTimes()).toHaveLength(45);
});
