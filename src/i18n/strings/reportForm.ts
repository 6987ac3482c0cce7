export const reportForm = {
  crimeTitle: { sr: 'Пријава кривичног дјела', en: 'Report a crime' },
  informationTitle: { sr: 'Пријава сазнања', en: 'Report information' },
  corruptionTitle: { sr: 'Пријава корупције', en: 'Report corruption' },
  feedbackTitle: { sr: 'Похвале и притужбе', en: 'Praise and complaints' },
  submitReport: { sr: 'Пошаљите пријаву', en: 'Submit report' },
  submit: { sr: 'Пошаљите', en: 'Submit' },

  draftSaved: { sr: 'Сачувано', en: 'Draft saved' },
  notSaved: { sr: 'Није сачувано', en: 'Not saved' },
  notSavedHint: { sr: 'Ослободите простор на телефону.', en: 'Free up space on this phone.' },
  notSavedShort: { sr: 'Није сачувано. Ослободите простор.', en: 'Not saved. Free up space.' },
  earlierDraft: { sr: 'Имате започет нацрт', en: 'You have a draft' },
  continueDraft: { sr: 'Наставите', en: 'Continue' },
  mayBeDelivered: {
    sr: 'Полиција је можда већ примила ранију верзију. Ако јесте, измјене ћете моћи послати као одговор.',
    en: 'The police may already have the earlier version. If so, you can send your changes as a reply.',
  },

  description: { sr: 'Шта се догодило?', en: 'What happened?' },
  crimePlaceholder: {
    sr: 'Опишите шта сте видјели, особе и возила',
    en: 'Describe what you saw, and any people or vehicles',
  },
  corruptionPlaceholder: {
    sr: 'Опишите ко је учествовао и како сте сазнали',
    en: 'Describe who was involved, and how you know',
  },
  minLength_one: { sr: 'Најмање {{count}} знак', en: 'At least {{count}} character' },
  minLength_few: { sr: 'Најмање {{count}} знака', en: 'At least {{count}} characters' },
  minLength_other: { sr: 'Најмање {{count}} знакова', en: 'At least {{count}} characters' },
  subject: { sr: 'На шта се односи?', en: 'What is it about?' },
  feedbackType: { sr: 'Шта шаљете?', en: 'What are you sending?' },
  feedbackText: { sr: 'Ваша порука', en: 'Your message' },
  internalAffairsOnly: {
    sr: 'Пријаву чита само унутрашња контрола.',
    en: 'Only internal affairs can read this report.',
  },
  unit: { sr: 'Управа или станица (необавезно)', en: 'Police unit (optional)' },
  unitsUnavailable: {
    sr: 'Листа станица није доступна. Наведите станицу у поруци.',
    en: 'The list of units is not available. Name the unit in your message.',
  },
  linkedNotice: { sr: 'Информација о потрази', en: 'Information about a wanted notice' },
  unlinkNotice: { sr: 'Уклоните везу са потрагом', en: 'Remove the linked notice' },

  place: { sr: 'Гдје?', en: 'Where?' },
  placePlaceholder: { sr: 'Улица или мјесто', en: 'Street or place' },
  eventTime: { sr: 'Када?', en: 'When?' },
  useLocation: { sr: 'Користи моју локацију', en: 'Use my location' },
  locationOff: { sr: 'Шаље тренутну локацију телефона', en: 'Sends where this phone is now' },
  locationOn: { sr: 'Шаље се {{position}}', en: 'Sends {{position}}' },
  locating: { sr: 'Одређивање локације…', en: 'Finding your location…' },
  locationPending: {
    sr: 'Сачекајте локацију или је искључите.',
    en: 'Wait for the location, or turn it off.',
  },
  location_denied: {
    sr: 'Приступ локацији није дозвољен. Упишите мјесто изнад.',
    en: 'Location access was not allowed. Type the place above.',
  },
  location_blocked: {
    sr: 'Локација је искључена за Позорник. Укључите је у подешавањима или упишите мјесто.',
    en: 'Location is turned off for Pozornik. Turn it on in the settings, or type the place.',
  },
  location_unavailable: {
    sr: 'Локација није пронађена. Покушајте поново или упишите мјесто.',
    en: 'Your location could not be found. Try again, or type the place.',
  },

  photos: { sr: 'Фотографије', en: 'Photos' },
  photoCount: { sr: '{{attached}} од {{max}}', en: '{{attached}} of {{max}}' },
  photo: { sr: 'Фотографија {{number}}', en: 'Photo {{number}}' },
  addPhoto: { sr: 'Додајте фотографију', en: 'Add photo' },
  addPhotoShort: { sr: 'Додајте', en: 'Add photo' },
  removePhoto: { sr: 'Уклоните фотографију {{number}}', en: 'Remove photo {{number}}' },
  photoMissing: { sr: 'Недостаје', en: 'Missing' },
  photoHint: {
    sr: 'Подаци о локацији и уређају уклањају се из фотографија.',
    en: 'Location and camera data are removed from photos.',
  },
  photosPending: {
    sr: 'Сачекајте да се фотографије додају.',
    en: 'Wait for the photos to be added.',
  },
  photo_limit: { sr: 'Највише {{maxCount}} фотографије.', en: 'Up to {{maxCount}} photos.' },
  photo_too_large: {
    sr: 'Фотографија већа од {{maxMegabytes}} MB није додата.',
    en: 'A photo over {{maxMegabytes}} MB was not added.',
  },
  photo_unreadable: {
    sr: 'Фотографија није додата. Изаберите JPEG или PNG и провјерите има ли простора на телефону.',
    en: 'A photo could not be added. Choose a JPEG or PNG, and check that the phone has free space.',
  },
  photo_denied: {
    sr: 'Приступ фотографијама није дозвољен. Пријаву можете послати и без њих.',
    en: 'Access to photos was not allowed. You can still send the report without them.',
  },
  photo_failed: {
    sr: 'Галерија се није отворила. Пријаву можете послати и без фотографија.',
    en: 'The gallery did not open. You can still send the report without photos.',
  },

  contactOptional: { sr: 'Контакт (необавезно)', en: 'Contact (optional)' },
  contactOptionalHint: {
    sr: 'Оставите празно да бисте остали анонимни. Одговор и тада можете прочитати у апликацији.',
    en: 'Leave this empty to stay anonymous. You can still read any reply in the app.',
  },
  contactRequired: { sr: 'Контакт', en: 'Contact' },
  contactRequiredHint: {
    sr: 'За притужбу су потребни име и телефон или е-пошта.',
    en: 'A complaint needs your name, and a phone number or an email.',
  },
  contactName: { sr: 'Име и презиме', en: 'Name' },
  contactPhone: { sr: 'Телефон', en: 'Phone' },
  contactEmail: { sr: 'Е-пошта', en: 'Email' },
};
