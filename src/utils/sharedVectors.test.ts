import fc from 'fast-check';
import identifierVectors from '../../server/testdata/identifiers.json';
import searchVectors from '../../server/testdata/search.json';
import transliterationVectors from '../../server/testdata/transliteration.json';
import { normalizeIdentifier } from './identifiers';
import { createSearch } from './search';
import { toLatin } from './transliteration';

const SEEDED = { seed: 20270110, numRuns: 300 };
const buildText = (characters: string) => fc.string({ unit: fc.constantFrom(...characters) });
const serbianText = buildText('абвгдђежзијклљмнњопрстћуфхцчџшАЂЉЊЏШ .-1');
const identifierText = buildText('abcšćzAZ019аејкмотАЕЈ -–./');

describe('toLatin', () => {
  it.each(transliterationVectors)(
    'converts $cyrillic as the server does',
    ({ cyrillic, latin }) => {
      expect(toLatin(cyrillic)).toBe(latin);
    },
  );

  it('leaves no Serbian Cyrillic letter', () => {
    fc.assert(
      fc.property(serbianText, text => !/\p{Script=Cyrillic}/u.test(toLatin(text))),
      SEEDED,
    );
  });

  it('gives the same letters whatever their case', () => {
    fc.assert(
      fc.property(serbianText, text => toLatin(text).toLowerCase() === toLatin(text.toLowerCase())),
      SEEDED,
    );
  });
});

describe('normalizeIdentifier', () => {
  it.each(identifierVectors)('normalizes $input as the server does', ({ input, normalized }) => {
    expect(normalizeIdentifier(input)).toBe(normalized ?? null);
  });

  it('changes nothing the second time', () => {
    fc.assert(
      fc.property(identifierText, text => {
        const normalized = normalizeIdentifier(text);
        expect(normalizeIdentifier(normalized)).toBe(normalized);
      }),
      SEEDED,
    );
  });

  it('ignores separators between any two characters', () => {
    fc.assert(
      fc.property(identifierText, fc.constantFrom(' ', '-', '–', '.', '/'), (text, separator) => {
        expect(normalizeIdentifier([...text].join(separator))).toBe(normalizeIdentifier(text));
      }),
      SEEDED,
    );
  });
});

describe('createSearch', () => {
  it.each(searchVectors)('matches $query against $text as the server does', vector => {
    const search = createSearch([vector.text], text => text);

    expect(search(vector.query).length > 0).toBe(vector.matches);
  });
});
