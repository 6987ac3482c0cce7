export const emergency = {
  title: { sr: 'Хитни бројеви', en: 'Emergency' },
  tapToCall: { sr: 'Додирните за позив', en: 'Tap to call' },
  call: { sr: 'Позовите: {{label}}, {{number}}', en: 'Call {{label}}, {{number}}' },
  worksOffline: { sr: 'Ова листа ради и без интернета', en: 'This list works without internet' },
  inDanger: {
    sr: 'У опасности сте? Позовите {{number}}',
    en: 'In danger right now? Call {{number}}',
  },
  urgent: { sr: 'Хитно је? Позовите {{number}}', en: 'Urgent? Call {{number}}' },
  callsWorkOffline: { sr: 'Позиви раде и без интернета', en: 'Calls work without internet' },
};
