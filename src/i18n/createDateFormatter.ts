import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Language } from './language';

/** An ISO string, epoch milliseconds or a Date. `2026-03-01` is 1 March in every time zone. */
type DateValue = string | number | Date;

const ENGLISH_PATTERNS = { long: 'd MMMM yyyy', medium: 'd MMM yyyy', short: 'd MMM' };
// date-fns's Serbian locales are ekavian, so Serbian dates are numeric.
const SERBIAN_PATTERNS = { long: 'dd.MM.yyyy.', medium: 'dd.MM.yyyy.', short: 'dd.MM.' };

function toDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

export function createDateFormatter(language: Language, t: TFunction) {
  const patterns = language === 'english' ? ENGLISH_PATTERNS : SERBIAN_PATTERNS;

  const formatTime = (value: DateValue) => format(toDate(value), 'HH:mm');
  const formatTimeWithSeconds = (value: DateValue) => format(toDate(value), 'HH:mm:ss');
  const formatDate = (value: DateValue) => format(toDate(value), patterns.medium);
  const formatLongDate = (value: DateValue) => format(toDate(value), patterns.long);
  const formatDateTime = (value: DateValue) =>
    t('common.dateAndTime', { date: formatDate(value), time: formatTime(value) });

  /** "Today, 09:38", "Yesterday, 17:05" or "6 Jan, 20:14"; another year is written out. */
  function formatRecentTime(value: DateValue): string {
    const date = toDate(value);
    const time = formatTime(date);
    if (isToday(date)) {
      return t('common.today', { time });
    }
    if (isYesterday(date)) {
      return t('common.yesterday', { time });
    }
    return isThisYear(date)
      ? t('common.dateAndTime', { date: format(date, patterns.short), time })
      : formatDateTime(date);
  }

  return {
    formatTime,
    formatTimeWithSeconds,
    formatDate,
    formatLongDate,
    formatDateTime,
    formatRecentTime,
  };
}
