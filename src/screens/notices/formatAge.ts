import type { TFunction } from 'i18next';

/** A notice has no birthday, so `birthYear` leaves two possible ages, and both are shown. */
export function formatAge(birthYear: number, t: TFunction): string {
  const ageAfterBirthday = new Date().getFullYear() - birthYear;
  return ageAfterBirthday < 1
    ? t('notices.ageUnderOne')
    : t('notices.ageRange', { min: ageAfterBirthday - 1, max: ageAfterBirthday });
}
