import type { Language } from '../i18n/language';

// Intl.Collator depends on the phone's ICU data, so the alphabets are explicit.
const CYRILLIC_ALPHABET = [...'абвгдђежзијклљмнњопрстћуфхцчџш'];
const LATIN_ALPHABET =
  'a b c č ć d dž đ e f g h i j k l lj m n nj o p q r s š t u v w x y z ž'.split(' ');

const FIRST_LETTER_CODE = 0xe000;

/** Replaces each letter with a private-use character whose code is its index in the alphabet. */
function buildSortKey(name: string, alphabet: string[]): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/dž|lj|nj|./g, letter => {
      const index = alphabet.indexOf(letter);
      return index < 0 ? letter : String.fromCharCode(FIRST_LETTER_CODE + index);
    });
}

/** Returns a copy of `items` in the alphabetical order of the script that `language` uses. */
export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const alphabet = language === 'cyrillic' ? CYRILLIC_ALPHABET : LATIN_ALPHABET;
  return items
    .map(item => ({ item, key: buildSortKey(item.name, alphabet) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
