/** Keyed by the error codes that the app shares with the server. */
export const fieldErrors = {
  required: { sr: 'Попуните ово поље.', en: 'Fill in this field.' },
  choice_required: { sr: 'Изаберите једну могућност.', en: 'Choose one option.' },
  switch_required: { sr: 'Укључите ово да бисте наставили.', en: 'Turn this on to continue.' },
  contact_required: {
    sr: 'Унесите телефон или е-пошту да бисмо могли одговорити.',
    en: 'Enter a phone number or an email so that we can reply.',
  },
  name_required: { sr: 'Унесите име и презиме.', en: 'Enter your name.' },
  too_short: { sr: 'Најмањи број знакова је {{min}}.', en: 'Enter at least {{min}} characters.' },
  too_long: { sr: 'Највећи број знакова је {{max}}.', en: 'Enter at most {{max}} characters.' },
  identifier_length: {
    sr: 'Унесите од {{min}} до {{max}} слова и цифара.',
    en: 'Enter {{min}} to {{max}} letters and digits.',
  },
  latin_required: { sr: 'Унесите слова латиницом.', en: 'Use Latin letters.' },
  invalid_identifier: { sr: 'Унесите само слова и цифре.', en: 'Use only letters and digits.' },
  invalid_format: { sr: 'Унос није у траженом облику.', en: 'This is not in the expected format.' },
  invalid_type: { sr: 'Унесите ову вриједност поново.', en: 'Enter this value again.' },
  invalid_number: { sr: 'Унесите број.', en: 'Enter a number.' },
  invalid_date: { sr: 'Изаберите исправан датум.', en: 'Choose a valid date.' },
  future_date: { sr: 'Ово вријеме је у будућности.', en: 'This time is in the future.' },
  invalid_option: { sr: 'Изаберите једну од понуђених могућности.', en: 'Choose a listed option.' },
  invalid_phone: { sr: 'Унесите исправан број телефона.', en: 'Enter a valid phone number.' },
  invalid_email: { sr: 'Унесите исправну адресу е-поште.', en: 'Enter a valid email address.' },
};
