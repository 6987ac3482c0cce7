import { toLatin } from './transliteration';

/** Splits `text` into lower-case Latin words without diacritics, so every spelling compares equal. */
export function toSearchWords(text: string): string[] {
  return toLatin(text)
    .toLowerCase()
    .replace(/đ/g, 'd')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/dj/g, 'd')
    .split(/[^a-z0-9]+/)
    .filter(word => word !== '');
}

/** Folds each item's text once, and returns a function that lists the items matching a query. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map(item => ({ item, words: toSearchWords(getText(item)) }));
  return query => {
    const queryWords = toSearchWords(query);
    return entries
      .filter(({ words }) =>
        queryWords.every(prefix => words.some(word => word.startsWith(prefix))),
      )
      .map(({ item }) => item);
  };
}
