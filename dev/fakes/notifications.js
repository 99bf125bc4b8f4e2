export function createFakeNotifications({ recordEvent }) {
  let pendingNotifications = [];

  function listPending() {
    return pendingNotifications.filter(
      ({ timestamp }) => timestamp > Date.now(),
    );
  }

  return {
    listPendingIds: async () => listPending().map(({ id }) => id),

    async scheduleNotifications(schedule) {
      pendingNotifications.push(...schedule);
      const [{ timestamp, title }] = schedule;
      recordEvent('scheduleNotifications', {
        count: schedule.length,
        firstTime: new Date(timestamp).toLocaleString(),
        firstTitle: title,
      });
    },

    async cancelPending() {
      if (pendingNotifications.length > 0) {
        pendingNotifications = [];
        recordEvent('cancelNotifications');
      }
    },

    // For tests only: the native adapter lists IDs.
    listPending,
  };
}
