import { createDateFormatter } from './createDateFormatter';
import { createI18n } from './createI18n';

it.each([
  ['cyrillic', '2027-01-07T13:03:00', '07.01. у 13:03'],
  ['latin', '2026-01-04T14:32:00', '04.01.2026. u 14:32'],
  ['english', '2027-01-07T13:03:00', '7 Jan, 13:03'],
] as const)('joins a date and a time in %s', (language, timestamp, expected) => {
  const { formatRecentTime } = createDateFormatter(language, createI18n(language).t);

  expect(formatRecentTime(timestamp)).toBe(expected);
});
