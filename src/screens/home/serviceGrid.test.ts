import fc from 'fast-check';
import { buildGridLines } from './serviceGrid';

const PHONE = { width: 390, fontScale: 1 };

function buildServices(count, overrides) {
  return Array.from({ length: count }, () => ({ title: 'News', description: null, ...overrides }));
}

function describeLines(services, viewport = PHONE) {
  return buildGridLines(services, viewport).map(line => `${line.services.length} ${line.shape}`);
}

it.each([
  [1, ['1 row']],
  [2, ['2 tile']],
  [4, ['2 tile', '2 tile']],
  [5, ['3 tile', '2 tile']],
])('lays out %d tiles as %j', (count, expected) => {
  expect(describeLines(buildServices(count, { layout: 'tile' }))).toEqual(expected);
});

it('makes a card without a description compact', () => {
  expect(describeLines(buildServices(2, { layout: 'card' }))).toEqual(['2 compact']);
});

it('gives a card without a neighbor the whole width', () => {
  const services = buildServices(3, { layout: 'card', description: 'Details' });

  expect(describeLines(services)).toEqual(['2 card', '1 row']);
});

it('uses fewer columns when a word would not fit', () => {
  const services = buildServices(6, { layout: 'tile', title: 'Административни послови' });

  expect(describeLines(services, { width: 320, fontScale: 1 })).toEqual([
    '2 tile',
    '2 tile',
    '2 tile',
  ]);
});

it('falls back to rows at 200% text size', () => {
  const services = buildServices(2, { layout: 'tile', title: 'Обавјештења' });

  expect(describeLines(services, { width: 320, fontScale: 2 })).toEqual(['1 row', '1 row']);
});

it('places every service once, in order', () => {
  const serviceArbitrary = fc.record({
    title: fc.string({ maxLength: 30 }),
    description: fc.constantFrom(null, 'Details'),
    layout: fc.constantFrom('tile', 'card', 'row'),
  });
  const property = fc.property(fc.array(serviceArbitrary, { maxLength: 30 }), services => {
    expect(buildGridLines(services, PHONE).flatMap(line => line.services)).toEqual(services);
  });

  fc.assert(property, { seed: 1 });
});
