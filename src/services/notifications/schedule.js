import dayjs from 'dayjs';

export const NOTIFICATION_HOUR = 12;

// Android keeps at most 50 pending notifications for an app, and iOS 64.
const SCHEDULED_DAY_COUNT = 45;
const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns one `{ id, timestamp, title, body }` for each of the coming days. The date selects one of `messages`,
 * so rescheduling does not restart the sequence.
 *
 * Today is included only while it is in `pendingIds`. Otherwise a change of time zone could deliver it twice.
 */
export function createSchedule(messages, pendingIds) {
  const now = dayjs();
  const [today, ...laterDays] = Array.from(
    { length: SCHEDULED_DAY_COUNT + 1 },
    (_, dayOffset) => createNotification(now.add(dayOffset, 'day'), messages),
  );
  const isTodayPending =
    pendingIds.includes(today.id) &&
    now.add(1, 'minute').isBefore(today.timestamp);
  return isTodayPending ? [today, ...laterDays] : laterDays;
}

function createNotification(date, messages) {
  const dayIndex = Date.UTC(date.year(), date.month(), date.date()) / DAY_MS;
  return {
    id: `daily-${date.format('YYYY-MM-DD')}`,
    timestamp: date.hour(NOTIFICATION_HOUR).startOf('hour').valueOf(),
    ...messages[dayIndex % messages.length],
  };
}
