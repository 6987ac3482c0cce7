/** Shown until the server's list has been fetched. The police number is first. */
export const bundledEmergencyNumbers = [
  { number: '122', label: { sr: 'Полиција', en: 'Police' }, icon: 'shield', color: 'primary' },
  {
    number: '123',
    label: { sr: 'Ватрогасци', en: 'Fire brigade' },
    icon: 'flame',
    color: 'warning',
  },
  { number: '124', label: { sr: 'Хитна помоћ', en: 'Ambulance' }, icon: 'medkit', color: 'danger' },
  {
    number: '121',
    label: { sr: 'Цивилна заштита', en: 'Civil protection' },
    icon: 'umbrella',
    color: 'primary',
  },
  {
    number: '1285',
    label: { sr: 'Помоћ на путу', en: 'Roadside help' },
    icon: 'car',
    color: 'violet',
  },
] as const;
