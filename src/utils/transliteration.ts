const CYRILLIC_LETTERS = 'абвгдђежзијклљмнњопрстћуфхцчџш';
const LATIN_LETTERS = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');

const LATIN_BY_CYRILLIC = new Map(
  [...CYRILLIC_LETTERS].map((letter, index) => [letter, LATIN_LETTERS[index]]),
);

function isUpperCase(character: string): boolean {
  return character !== character.toLowerCase();
}

function isLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** Converts Serbian Cyrillic to Latin. A digraph in an upper-case word is all upper case: BANJA. */
export function toLatin(text: string): string {
  return text.replace(/[\u0400-\u045f]/g, (letter, index: number) => {
    const latin = LATIN_BY_CYRILLIC.get(letter.toLowerCase());
    if (latin === undefined || !isUpperCase(letter)) {
      return latin ?? letter;
    }
    const nextCharacter = text.charAt(index + 1);
    const neighbor = isLetter(nextCharacter) ? nextCharacter : text.charAt(index - 1);
    return isUpperCase(neighbor)
      ? latin.toUpperCase()
      : latin.charAt(0).toUpperCase() + latin.slice(1);
  });
}
