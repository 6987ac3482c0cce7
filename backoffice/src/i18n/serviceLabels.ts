import type { LocalizedText, Schemas } from '../../../src/api/types';

export const SERVICE_KIND_LABELS: Record<Schemas['ServiceKind'], LocalizedText> = {
  form: { sr: 'Obrazac', en: 'Form' },
  lookup: { sr: 'Provjera', en: 'Lookup' },
  page: { sr: 'Stranica', en: 'Page' },
  link: { sr: 'Veza', en: 'Link' },
  sms: { sr: 'SMS usluga', en: 'SMS service' },
  screen: { sr: 'Ugrađeni ekran', en: 'Built-in screen' },
};

export const SERVICE_KIND_HINTS: Record<Schemas['ServiceKind'], LocalizedText> = {
  form: { sr: 'Odgovori stižu među prijave.', en: 'The answers arrive as a report.' },
  lookup: {
    sr: 'Pronalazi jedan red uvezene evidencije.',
    en: 'Finds one row of an imported dataset.',
  },
  page: { sr: 'Tekst koji se čita i bez interneta.', en: 'Text that can be read offline.' },
  link: { sr: 'Otvara veb-stranicu u aplikaciji.', en: 'Opens a web page in the app.' },
  sms: { sr: 'Priprema SMS s ključnom riječju.', en: 'Prepares an SMS with a keyword.' },
  screen: {
    sr: 'Prečica do postojećeg dijela aplikacije.',
    en: 'A shortcut to a part of the app.',
  },
};

export const SERVICE_STATUS_LABELS: Record<
  NonNullable<Schemas['ServiceInput']['status']>,
  LocalizedText
> = {
  active: { sr: 'Aktivna', en: 'Active' },
  paused: { sr: 'Pauzirana', en: 'Paused' },
  hidden: { sr: 'Skrivena', en: 'Hidden' },
};

export const LAYOUT_LABELS: Record<Schemas['ServiceLayout'], LocalizedText> = {
  row: { sr: 'Red', en: 'Row' },
  card: { sr: 'Kartica', en: 'Card' },
  tile: { sr: 'Pločica', en: 'Tile' },
};

export const FIELD_TYPE_LABELS: Record<Schemas['FieldType'], LocalizedText> = {
  text: { sr: 'Kratak tekst', en: 'Short text' },
  multiline: { sr: 'Duži tekst', en: 'Long text' },
  identifier: { sr: 'Broj dokumenta ili oznaka', en: 'Document number or code' },
  number: { sr: 'Broj', en: 'Number' },
  date: { sr: 'Datum', en: 'Date' },
  select: { sr: 'Izbor s liste', en: 'Choice from a list' },
  switch: { sr: 'Da ili ne', en: 'Yes or no' },
  phone: { sr: 'Telefon', en: 'Phone' },
  email: { sr: 'E-pošta', en: 'Email' },
};

export const SCREEN_LABELS: Record<Schemas['ScreenName'], LocalizedText> = {
  violation_check: { sr: 'Provjera prekršaja', en: 'Violation check' },
  document_check: { sr: 'Provjera dokumenta', en: 'Document check' },
  crime_report: { sr: 'Prijava krivičnog djela', en: 'Crime report' },
  corruption_report: { sr: 'Prijava korupcije', en: 'Corruption report' },
  feedback: { sr: 'Pohvale i pritužbe', en: 'Praise and complaints' },
  my_reports: { sr: 'Moje prijave', en: 'My reports' },
  articles: { sr: 'Objave', en: 'Articles' },
  media_contacts: { sr: 'Kontakti za medije', en: 'Media contacts' },
  wanted_notices: { sr: 'Potjernice i nestali', en: 'Wanted notices' },
  faq: { sr: 'Česta pitanja', en: 'FAQ' },
  live_view: { sr: 'Kamere uživo', en: 'Live view' },
  units: { sr: 'Policijske jedinice', en: 'Police units' },
  emergency: { sr: 'Hitni brojevi', en: 'Emergency numbers' },
  sms_services: { sr: 'SMS usluge', en: 'SMS services' },
};
