import { sortByName } from './sortByName';

it.each([
  ['cyrillic', ['Бања Лука', 'Вишеград', 'Добој', 'Лукавица', 'Љубиње', 'Чајниче']],
  ['latin', ['Banja Luka', 'Čajniče', 'Doboj', 'Lukavica', 'Ljubinje', 'Višegrad']],
])('sorts by the %s alphabet', (language, expected) => {
  const items = [...expected].reverse().map(name => ({ name }));

  expect(sortByName(items, language).map(item => item.name)).toEqual(expected);
});
