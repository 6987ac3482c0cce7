export const liveView = {
  title: { sr: 'Камера уживо', en: 'Live view' },
  explanation: {
    sr: 'Погледајте колика је гужва прије него што кренете по документе.',
    en: 'See how busy the document office is before you set out.',
  },
  live: { sr: 'Уживо', en: 'Live' },
  connecting: { sr: 'Повезивање са камером…', en: 'Connecting to the camera…' },
  refreshedAt: { sr: 'Освјежено у {{time}}', en: 'Last refreshed at {{time}}' },
  unavailable: { sr: 'Пренос уживо није доступан', en: 'Live view unavailable' },
  unavailableHint: { sr: 'Камера не одговара.', en: 'The camera is not answering.' },
  unavailableSinceHint: {
    sr: 'Камера не одговара. Посљедња слика је стигла у {{time}}.',
    en: 'The camera is not answering. Last picture received at {{time}}.',
  },
  emptyTitle: { sr: 'Нема укључених камера', en: 'No camera is available' },
};
