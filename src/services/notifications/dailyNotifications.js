import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';

import { subscribeToForeground } from '../deviceStatus';
import { createSchedule } from './schedule';

/** Keeps the system's pending notifications consistent with the settings. `store` has `hasFailed`. */
export function createDailyNotifications({
  notifications,
  permissions,
  settings,
  deviceStatus,
  i18n,
}) {
  const store = createStore(() => ({ hasFailed: false }));
  let appliedScheduleKey = null;
  let updateQueue = Promise.resolve();

  async function updateSchedule() {
    const isEnabled =
      settings.getState().notificationsOn &&
      (await permissions.checkPermission('notifications')) === 'granted';
    // The schedule depends only on the language, the date and the time zone.
    const scheduleKey = isEnabled
      ? `${i18n.language} ${dayjs().format('YYYY-MM-DD Z')}`
      : 'disabled';
    if (scheduleKey === appliedScheduleKey) {
      return;
    }

    appliedScheduleKey = null;
    const pendingIds = await notifications.listPendingIds();
    await notifications.cancelPending();
    if (isEnabled) {
      const messages = i18n.t('notifications.messages', {
        returnObjects: true,
      });
      await notifications.scheduleNotifications(
        createSchedule(messages, pendingIds),
        {
          channelName: i18n.t('notifications.name'),
        },
      );
    }
    appliedScheduleKey = scheduleKey;
  }

  // Updates run in sequence, so that a slow one cannot add notifications after a later one has cancelled them.
  function enqueueUpdate() {
    updateQueue = updateQueue.then(updateSchedule).then(
      () => store.setState({ hasFailed: false }),
      () => store.setState({ hasFailed: true }),
    );
  }

  enqueueUpdate();
  settings.subscribe(enqueueUpdate);
  subscribeToForeground(deviceStatus, enqueueUpdate);

  return { store };
}
