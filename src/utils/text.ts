export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts the code points of the trimmed NFC text, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Separates the characters so that a screen reader reads a number or a code digit by digit. */
export function spellOut(code: string): string {
  return [...code.replace(/[\s/-]/g, '')].join(' ');
}
