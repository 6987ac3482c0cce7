import { calculateDistanceKm, formatDistance } from './distance';

it('measures one degree of latitude on a sphere of radius 6371 km', () => {
  expect(calculateDistanceKm({ lat: 44, lon: 17 }, { lat: 45, lon: 17 })).toBeCloseTo(111.195, 3);
});

it('measures half the circumference between antipodes', () => {
  expect(calculateDistanceKm({ lat: 0, lon: 0 }, { lat: 0, lon: 180 })).toBeCloseTo(20015.087, 2);
});

it.each([
  [0.004, '0 m'],
  [0.424, '420 m'],
  [0.994, '990 m'],
  [0.996, '1.0 km'],
  [11.84, '11.8 km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, 'english')).toBe(expected);
});

it('uses a decimal comma in Serbian', () => {
  expect(formatDistance(1.6, 'cyrillic')).toBe('1,6 km');
});
