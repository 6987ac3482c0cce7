export const services = {
  pausedTitle: { sr: 'Услуга је паузирана', en: 'This service is paused' },
  pausedHint: { sr: 'Покушајте поново касније.', en: 'Try again later.' },
  updateTitle: { sr: 'Ажурирајте апликацију', en: 'Update the app' },
  updateHint: {
    sr: 'За ову услугу је потребна новија верзија Позорника. Преузмите је из продавнице апликација.',
    en: 'This service needs a newer version of Pozornik. Get it from your app store.',
  },
  removedTitle: { sr: 'Услуга више није доступна', en: 'This service is no longer available' },
  removedHint: {
    sr: 'Остале услуге су на почетном екрану.',
    en: 'The other services are on the Home screen.',
  },
  openStore: { sr: 'Отворите продавницу', en: 'Open the store' },
  backToHome: { sr: 'На почетну', en: 'Back to Home' },
  optionalLabel: { sr: '{{label}} (необавезно)', en: '{{label}} (optional)' },

  lookupHint: {
    sr: 'Унесите податке да бисте претражили службену евиденцију.',
    en: 'Enter the details to search the official records.',
  },
  lookupFound: { sr: 'Запис је пронађен', en: 'Record found' },
  lookupNotFound: { sr: 'Запис није пронађен', en: 'No record found' },

  smsTitle: { sr: 'СМС услуге', en: 'SMS services' },
  smsExplanation: {
    sr: 'Ми припремамо поруку, а ви је шаљете. Одговор стиже СМС-ом. Оператер може наплатити поруку.',
    en: 'We prepare the message and you send it. The answer arrives by SMS. Your operator may charge for it.',
  },
  smsSend: { sr: 'Пошаљите', en: 'Send' },
  smsRecipient: { sr: 'на {{number}}', en: 'to {{number}}' },
  smsPreview: {
    sr: 'Порука {{message}} на број {{number}}',
    en: 'Message {{message}} to {{number}}',
  },
  smsEmpty: { sr: 'Тренутно нема СМС услуга', en: 'No SMS services right now' },
  smsEmptyHint: {
    sr: 'Појавиће се овдје када постану доступне.',
    en: 'They will appear here when they become available.',
  },
  cannotSendSms: { sr: 'Овај уређај не може слати СМС', en: 'This device cannot send SMS' },
  cannotSendSmsHint: {
    sr: 'Пошаљите ову поруку на овај број са телефона.',
    en: 'Send this message to this number from a phone.',
  },
  copyMessage: { sr: 'Копирајте поруку', en: 'Copy message' },
};
