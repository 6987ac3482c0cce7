import type { Schemas } from '../../src/api/types';
import * as fixtures from '../fixtures/content';
import type { Unlocalized } from './localization';
import { compareSort } from './registry';

const STARTED_AT = new Date().toISOString();

export const articles: Unlocalized<Schemas['Article']>[] = fixtures.articles
  .filter(article => article.status === 'published')
  .map(({ status, image_urls = [], attachments = [], published_at, ...article }) => ({
    ...article,
    image_urls,
    attachments,
    thumbnail_url: image_urls[0] ?? null,
    published_at: published_at ?? STARTED_AT,
    updated_at: published_at ?? STARTED_AT,
  }))
  .sort((left, right) => Date.parse(right.published_at) - Date.parse(left.published_at));

export const wantedNotices: Unlocalized<Schemas['WantedNotice']>[] = fixtures.wantedNotices
  .filter(notice => notice.status === 'active')
  .sort((left, right) => right.issued_at.localeCompare(left.issued_at))
  .map(({ photo_url = null, ...notice }) => ({
    birth_year: null,
    last_seen_text: null,
    ...notice,
    photo_url,
    thumbnail_url: photo_url,
  }));

export const units: Unlocalized<Schemas['PoliceUnit']>[] = fixtures.units.map(unit => ({
  parent_id: null,
  hours: null,
  ...unit,
}));

export const faqItems: Unlocalized<Schemas['FaqItem']>[] = fixtures.faqItems
  .map(item => ({ sort: 0, ...item }))
  .sort(compareSort);

export const mediaContacts: Unlocalized<Schemas['MediaContact']>[] = fixtures.mediaContacts
  .map(contact => ({ phone: '', email: '', sort: 0, ...contact }))
  .sort(compareSort);

export const emergencyNumbers: Unlocalized<Schemas['EmergencyNumber']>[] = fixtures.emergencyNumbers
  .map(entry => ({ icon: 'call', color: 'primary', sort: 0, ...entry }))
  .sort(compareSort);
