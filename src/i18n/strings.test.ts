import { createI18n } from './createI18n';
import { detectLanguage } from './language';
import { strings } from './strings';

const entries = Object.entries(strings).flatMap(([subject, texts]) =>
  Object.entries(texts).map(([key, text]) => ({ key: `${subject}.${key}`, ...text })),
);
const sharedEntries = entries.filter(({ key }) => !key.endsWith('_few'));
const listKeys = matches => matches.map(({ key }) => key);
const listPlaceholders = (text: string) => [...new Set(text.match(/{{\w+}}/g))].sort().join();

it('has every string in English', () => {
  expect(listKeys(sharedEntries.filter(({ en }) => !en))).toEqual([]);
});

it('interpolates the same values in both languages', () => {
  const mismatches = sharedEntries
    .filter(({ key }) => !key.endsWith('_one'))
    .filter(({ sr, en }) => listPlaceholders(sr) !== listPlaceholders(en));

  expect(listKeys(mismatches)).toEqual([]);
});

it('has all three Serbian forms of every counted string', () => {
  const keys = listKeys(entries);
  const expected = keys
    .filter(key => key.endsWith('_other'))
    .filter(key => keys.includes(key.replace(/_other$/, '_one')))
    .map(key => key.replace(/_other$/, '_few'));

  expect(keys).toEqual(expect.arrayContaining(expected));
});

it('mixes no scripts within a Serbian word', () => {
  const mixedWord = /\p{Script=Cyrillic}\p{Script=Latin}|\p{Script=Latin}\p{Script=Cyrillic}/u;

  expect(listKeys(entries.filter(({ sr }) => mixedWord.test(sr)))).toEqual([]);
});

it('derives Latin from Cyrillic', () => {
  expect(createI18n('latin').t('common.tabNews')).toBe('Vijesti');
});

it.each([
  [['sr-BA'], 'cyrillic'],
  [['sr-Latn-BA'], 'latin'],
  [['bs-BA'], 'latin'],
  [['de-AT', 'hr-HR'], 'latin'],
  [['en-GB', 'sr-BA'], 'english'],
  [['de-AT'], 'english'],
])('detects the language of %j as %s', (languageTags, expected) => {
  expect(detectLanguage(languageTags)).toBe(expected);
});
