import { language } from '.';

const LOCALE = language === 'english' ? 'en-GB' : 'sr-Latn-BA';

const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: language === 'english' ? 'short' : 'numeric',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short' });

export function formatDateTime(timestamp: string): string {
  const date = new Date(timestamp);
  // A Serbian date ends with its own full stop.
  return [dateFormat.format(date), timeFormat.format(date)].join(
    language === 'english' ? ', ' : ' ',
  );
}

/** Formats a `YYYY-MM-DD` date as the same day in every time zone. */
export function formatDate(date: string): string {
  return dateFormat.format(new Date(`${date}T12:00`));
}

export function formatCount(count: number): string {
  return count.toLocaleString(LOCALE);
}
