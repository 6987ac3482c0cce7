import type { FaqItem } from '../../src/api/faq';
import type { MediaContact } from '../../src/api/mediaContacts';
import type { WantedNotice } from '../../src/api/wantedNotices';

export function buildFaqItem(overrides: Partial<FaqItem> = {}): FaqItem {
  return {
    id: 'anonymous-report',
    topic: 'Reports',
    question: 'Can I report anonymously?',
    answer_html: '<p>Yes, without a name.</p>',
    sort: 1,
    ...overrides,
  };
}

export function buildMediaContact(overrides: Partial<MediaContact> = {}): MediaContact {
  return {
    id: 'spokesperson',
    role: 'Spokesperson',
    person_title: 'Ana Uzorković',
    phone: '051/000-201',
    email: 'press@police.example',
    sort: 1,
    ...overrides,
  };
}

export function buildWantedNotice(overrides: Partial<WantedNotice> = {}): WantedNotice {
  return {
    id: 'petar-primjeric',
    kind: 'missing',
    full_name: 'Petar Primjerić',
    birth_year: 1953,
    photo_url: '/v1/files/petar.jpg',
    thumbnail_url: '/v1/files/petar-thumbnail.jpg',
    description: 'Grey hair, blue jacket.',
    last_seen_text: 'At the bus station.',
    issued_at: '2027-01-07',
    status: 'active',
    ...overrides,
  };
}
