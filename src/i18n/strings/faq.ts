export const faq = {
  title: { sr: 'Честа питања', en: 'FAQ' },
  search: { sr: 'Претражите питања и одговоре', en: 'Search questions and answers' },
  empty: { sr: 'Још нема питања', en: 'No questions yet' },
};
