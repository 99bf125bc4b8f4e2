import notifee, {
  AndroidImportance,
  AndroidStyle,
  TriggerType,
} from '@notifee/react-native';

const CHANNEL_ID = 'daily';

export function createNotifications() {
  // Notifee warns when a notification is delivered in the background and no handler is registered.
  notifee.onBackgroundEvent(async () => {});

  return {
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancelPending: () => notifee.cancelTriggerNotifications(),

    /** Schedules a list of `{ id, timestamp, title, body }`. Android's settings show `channelName`. */
    async scheduleNotifications(schedule, { channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
      });
      for (const { id, timestamp, title, body } of schedule) {
        const android = {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: body },
        };
        // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
        await notifee.createTriggerNotification(
          { id, title, body, android },
          { type: TriggerType.TIMESTAMP, timestamp },
        );
      }
    },
  };
}
