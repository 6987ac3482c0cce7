import { browser } from './browser';
import { checks } from './checks';
import { common } from './common';
import { emergency } from './emergency';
import { fieldErrors } from './fieldErrors';
import { home } from './home';
import { liveView } from './liveView';
import { news } from './news';
import { notices } from './notices';
import { reportForm } from './reportForm';
import { reports } from './reports';
import { services } from './services';
import { settings } from './settings';
import { units } from './units';
import { faq } from './faq';

/**
 * Interface strings by subject, in Serbian Cyrillic and English; Latin is derived.
 * A counted string has `_one`, `_few` and `_other` keys, and `_few` exists only in Serbian.
 */
export const strings = {
  browser,
  checks,
  common,
  emergency,
  faq,
  fieldErrors,
  home,
  liveView,
  news,
  notices,
  reportForm,
  reports,
  services,
  settings,
  units,
};
