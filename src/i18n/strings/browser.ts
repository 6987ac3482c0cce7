export const browser = {
  photo: { sr: 'Фотографија', en: 'Photo' },
  loadFailed: { sr: 'Страница се не може приказати', en: 'This page cannot be shown' },
  linkRefused: { sr: 'Овај линк се не може отворити', en: 'This link cannot be opened' },
  openExternally: { sr: 'Отворите у прегледачу', en: 'Open in browser' },
  noApp: { sr: 'Ниједна апликација не отвара овај линк', en: 'No app opens this link' },
  noAppHint: { sr: 'Отворите га на другом уређају.', en: 'Open it on another device.' },
  copyLink: { sr: 'Копирајте линк', en: 'Copy link' },
};
