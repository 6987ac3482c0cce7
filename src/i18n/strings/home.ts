export const home = {
  greeting: { sr: 'Како можемо помоћи?', en: 'How can we help?' },
  emergency: { sr: 'Хитно', en: 'Emergency' },
  settings: { sr: 'Подешавања', en: 'Settings' },
  myReports: { sr: 'Моје пријаве', en: 'My reports' },
  search: { sr: 'Претражите услуге и одговоре', en: 'Search services and answers' },
  matchingServices: { sr: 'Услуге', en: 'Services' },
  matchingAnswers: { sr: 'Одговори', en: 'Answers' },
  paused: { sr: 'Паузирано', en: 'Paused' },
  needsUpdate: { sr: 'Ажурирајте', en: 'Update' },
  noServices: { sr: 'Тренутно нема услуга', en: 'No services right now' },
  noServicesHint: {
    sr: 'Вијести, станице и хитни бројеви су и даље доступни.',
    en: 'News, units and emergency numbers are still available.',
  },
};
