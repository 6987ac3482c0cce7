const SEPARATORS = /[\p{White_Space}\p{Cf}\p{Pd}\u2212./]/gu;

/** The Cyrillic letters that look and sound the same as a Latin one. */
const LATIN_BY_CYRILLIC: Record<string, string> = {
  А: 'A',
  Е: 'E',
  Ј: 'J',
  К: 'K',
  М: 'M',
  О: 'O',
  Т: 'T',
};

function toUpperCaseLetter(letter: string): string {
  const upperCase = letter.toUpperCase();
  // JavaScript expands ß to SS and Go does not; both sides must produce the same key.
  return upperCase.length === letter.length ? upperCase : letter;
}

/**
 * Normalizes a violation number, plate or document number as the server and the importer do.
 * Returns null when `input` holds a Cyrillic letter whose Latin reading is ambiguous.
 */
export function normalizeIdentifier(input: string): string | null {
  const normalized = [...input.normalize('NFC').replace(SEPARATORS, '')]
    .map(toUpperCaseLetter)
    .map(letter => LATIN_BY_CYRILLIC[letter] ?? letter)
    .join('');
  return /\p{Script=Cyrillic}/u.test(normalized) ? null : normalized;
}
