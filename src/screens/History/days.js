import dayjs from 'dayjs';

/** Groups `items` into list sections, whose `key` is the local date as `YYYY-MM-DD`. */
export function groupByDay(items) {
  const sections = [];
  for (const item of items) {
    const key = dayjs(item.createdAt).format('YYYY-MM-DD');
    if (sections.at(-1)?.key !== key) {
      sections.push({ key, data: [] });
    }
    sections.at(-1).data.push(item);
  }
  return sections;
}

export function formatDay(date, today, { t, language }) {
  const day = dayjs(date).locale(language);
  if (day.isSame(today, 'day')) {
    return t('history.today');
  }
  if (day.add(1, 'day').isSame(today, 'day')) {
    return t('history.yesterday');
  }
  return day.format(
    day.isSame(today, 'year') ? t('history.dayFormat') : 'D MMMM YYYY',
  );
}

export function formatTime(timestamp) {
  return dayjs(timestamp).format('HH:mm');
}
