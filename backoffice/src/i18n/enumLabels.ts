import type { LocalizedText, Schemas } from '../../../src/api/types';

export const ROLE_LABELS: Record<Schemas['Role'], LocalizedText> = {
  editor: { sr: 'Urednik', en: 'Editor' },
  triage: { sr: 'Prijem prijava', en: 'Triage' },
  internal_affairs: { sr: 'Unutrašnja kontrola', en: 'Internal affairs' },
  admin: { sr: 'Administrator', en: 'Administrator' },
};

export const ROLE_HINTS: Record<Schemas['Role'], LocalizedText> = {
  editor: { sr: 'Objave, ostali sadržaj i usluge', en: 'Articles, other content and services' },
  triage: {
    sr: 'Prijave krivičnih djela, pohvale i obrasci',
    en: 'Crime reports, praise and service forms',
  },
  internal_affairs: {
    sr: 'Prijave korupcije i pritužbe, koje niko drugi ne vidi',
    en: 'Corruption reports and complaints, which nobody else sees',
  },
  admin: {
    sr: 'Nalozi, evidencije i dnevnik aktivnosti',
    en: 'Accounts, datasets and the audit log',
  },
};

export const REPORT_KIND_LABELS: Record<Schemas['ReportKind'], LocalizedText> = {
  crime: { sr: 'Krivično djelo', en: 'Crime' },
  corruption: { sr: 'Korupcija', en: 'Corruption' },
  feedback: { sr: 'Pohvale i pritužbe', en: 'Praise and complaints' },
  service: { sr: 'Obrazac', en: 'Service form' },
};

export const REPORT_SUBKIND_LABELS: Record<Schemas['ReportSubkind'], LocalizedText> = {
  officer_conduct: { sr: 'Postupanje službenika', en: 'Officer conduct' },
  procurement: { sr: 'Javne nabavke', en: 'Procurement' },
  other: { sr: 'Ostalo', en: 'Other' },
  praise: { sr: 'Pohvala', en: 'Praise' },
  complaint: { sr: 'Pritužba', en: 'Complaint' },
};

export const REVIEW_STATUS_LABELS: Record<Schemas['ReviewStatus'], LocalizedText> = {
  received: { sr: 'Primljena', en: 'Received' },
  in_review: { sr: 'U obradi', en: 'In review' },
  closed: { sr: 'Zatvorena', en: 'Closed' },
};

export const CATEGORY_LABELS: Record<Schemas['ArticleCategory'], LocalizedText> = {
  news: { sr: 'Vijesti', en: 'News' },
  press_release: { sr: 'Saopštenja', en: 'Press releases' },
  announcement: { sr: 'Obavještenja', en: 'Announcements' },
  service_info: { sr: 'Servisne informacije', en: 'Service information' },
  competition: { sr: 'Konkursi', en: 'Competitions' },
};

export const ARTICLE_STATUS_LABELS: Record<Schemas['ArticleInput']['status'], LocalizedText> = {
  draft: { sr: 'Nacrt', en: 'Draft' },
  published: { sr: 'Objavljeno', en: 'Published' },
};

export const NOTICE_KIND_LABELS: Record<Schemas['NoticeKind'], LocalizedText> = {
  missing: { sr: 'Nestalo lice', en: 'Missing person' },
  international: { sr: 'Međunarodna potjernica', en: 'International warrant' },
};

export const NOTICE_STATUS_LABELS: Record<Schemas['NoticeStatus'], LocalizedText> = {
  active: { sr: 'Aktivna', en: 'Active' },
  resolved: { sr: 'Okončana', en: 'Resolved' },
};

export const UNIT_TYPE_LABELS: Record<Schemas['UnitType'], LocalizedText> = {
  directorate: { sr: 'Uprava', en: 'Directorate' },
  station: { sr: 'Stanica', en: 'Station' },
};

export const LIVE_VIEW_KIND_LABELS: Record<Schemas['LiveViewKind'], LocalizedText> = {
  jpeg_refresh: { sr: 'Slika koja se osvježava', en: 'Refreshed image' },
  hls: { sr: 'Video (HLS)', en: 'Video (HLS)' },
};

export const DOCUMENT_TYPE_LABELS: Record<Schemas['DocumentType'], LocalizedText> = {
  id_card: { sr: 'Lične karte', en: 'ID cards' },
  passport: { sr: 'Pasoši', en: 'Passports' },
  driving_licence: { sr: 'Vozačke dozvole', en: 'Driving licences' },
  vehicle_registration: { sr: 'Saobraćajne dozvole', en: 'Vehicle registrations' },
};

export const COLOR_LABELS: Record<string, LocalizedText> = {
  primary: { sr: 'Plava', en: 'Blue' },
  success: { sr: 'Zelena', en: 'Green' },
  warning: { sr: 'Smeđa', en: 'Amber' },
  danger: { sr: 'Crvena', en: 'Red' },
  violet: { sr: 'Ljubičasta', en: 'Violet' },
};

export const AUDIT_ACTION_LABELS: Record<Schemas['AuditEvent']['action'], LocalizedText> = {
  create: { sr: 'Dodavanje', en: 'Created' },
  update: { sr: 'Izmjena', en: 'Changed' },
  delete: { sr: 'Brisanje', en: 'Deleted' },
  open: { sr: 'Otvaranje', en: 'Opened' },
  open_photo: { sr: 'Pregled fotografije', en: 'Viewed photo' },
  message: { sr: 'Poruka', en: 'Sent message' },
  note: { sr: 'Bilješka', en: 'Added note' },
  move: { sr: 'Predaja', en: 'Moved' },
  import: { sr: 'Uvoz', en: 'Imported' },
  upload: { sr: 'Slanje datoteke', en: 'Uploaded' },
  sign_in: { sr: 'Prijavljivanje', en: 'Signed in' },
};
