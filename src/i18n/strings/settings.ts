export const settings = {
  title: { sr: 'Подешавања', en: 'Settings' },
  language: { sr: 'Језик и писмо', en: 'Language and script' },
  notSaved: {
    sr: 'Подешавање није сачувано. Ослободите простор на телефону.',
    en: 'The setting was not saved. Free some space on this phone.',
  },
  notifications: { sr: 'Обавјештења о новим објавама', en: 'Notifications' },
  notificationsHint: {
    sr: 'Нове објаве стижу док је апликација отворена и када је поново отворите. Док је затворена, обавјештења не стижу.',
    en: 'New items arrive while the app is open and when you open it again. Nothing arrives while it is closed.',
  },
  notificationsOff: {
    sr: 'Обавјештења су искључена у подешавањима телефона.',
    en: "Notifications are turned off in the phone's settings.",
  },
  notificationChannel: { sr: 'Нове објаве', en: 'New items' },
  allow: { sr: 'Дозволите', en: 'Allow' },
  general: { sr: 'Опште', en: 'General' },
  location: { sr: 'Локација', en: 'Location' },
  locationOn: {
    sr: 'Дозвољена. Удаљеност се рачуна на телефону.',
    en: 'Allowed. Distances are worked out on this phone.',
  },
  locationOff: {
    sr: 'Није дозвољена. Додирните да дозволите.',
    en: 'Not allowed. Tap to allow it.',
  },
  lastSync: { sr: 'Посљедње ажурирање', en: 'Last sync' },
  neverSynced: { sr: 'Још није ажурирано', en: 'Not synced yet' },
  syncNow: { sr: 'Ажурирајте сада', en: 'Sync now' },
  synced: { sr: 'Садржај је ажуриран', en: 'Content is up to date' },
  about: { sr: 'О апликацији', en: 'About' },
  aboutHint: { sr: 'Приватност и верзија', en: 'Privacy and version' },
  version: { sr: 'Верзија {{version}}', en: 'Version {{version}}' },
  privacy: { sr: 'Ваша приватност', en: 'Your privacy' },
  accountTitle: { sr: 'Без регистрације', en: 'No account' },
  accountText: {
    sr: 'Кориснички налог није потребан, а апликација нема огласа ни аналитике. Насумична ознака инсталације и ваша мрежна адреса служе само за ограничавање броја захтјева и сервер их не записује.',
    en: 'You do not sign in, and the app has no advertising or analytics. A random install id and your network address are used only to limit requests, and the server does not record them.',
  },
  reportsTitle: { sr: 'Пријаве', en: 'Reports' },
  reportsText: {
    sr: 'Полиција добија оно што упишете и приложите. Без података за контакт пријава је анонимна. Нацрти и историја остају на овом телефону док их не обришете.',
    en: 'The police receive what you write and attach. Without contact details a report is anonymous. Drafts and history stay on this phone until you delete them.',
  },
  photosTitle: { sr: 'Фотографије', en: 'Photos' },
  photosText: {
    sr: 'Апликација види само фотографије које изаберете. Прије слања из њих уклања локацију и друге скривене податке.',
    en: 'The app sees only the photos that you pick. It removes their location and other hidden data before sending.',
  },
  locationTitle: { sr: 'Локација и мапа', en: 'Location and map' },
  locationText: {
    sr: 'Локација се шаље полицији само када то укључите у пријави. Мапу приказује Yandex, који види вашу мрежну адресу и приказано подручје, а на Андроиду може и сам очитати локацију ако је дозвољена.',
    en: 'Your location is sent to the police only when you switch that on in a report. The map comes from Yandex, which sees your network address and the area shown, and on Android may read your location itself if it is allowed.',
  },
  checksTitle: { sr: 'Провјере', en: 'Checks' },
  checksText: {
    sr: 'Бројеви које провјеравате и резултати провјера не чувају се ни на телефону ни у дневнику сервера.',
    en: "The numbers that you check and the results are saved neither on this phone nor in the server's log.",
  },
};
