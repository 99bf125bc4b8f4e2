import { createI18n } from '../../i18n/createI18n';
import { formatDay, groupByDay } from './days';

it('starts a section at local midnight', () => {
  const items = [
    new Date(2027, 0, 15, 23, 59),
    new Date(2027, 0, 15, 0, 0),
    new Date(2027, 0, 14, 23, 59),
  ].map(date => ({ createdAt: date.toISOString() }));

  expect(groupByDay(items).map(({ key, data }) => [key, data.length])).toEqual([
    ['2027-01-15', 2],
    ['2027-01-14', 1],
  ]);
});

it.each([
  ['2027-01-15', 'en', 'Today'],
  ['2027-01-14', 'en', 'Yesterday'],
  ['2027-01-13', 'en', 'Wednesday 13 January'],
  ['2027-01-13', 'tr', '13 Ocak Çarşamba'],
  ['2026-12-31', 'en', '31 December 2026'],
])('formats %s in %s as %s', (date, language, expectedTitle) => {
  const i18n = createI18n({ getLanguageTag: () => language });

  expect(formatDay(date, '2027-01-15', i18n)).toBe(expectedTitle);
});
