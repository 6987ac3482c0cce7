import { meetsMinimumVersion } from './appVersion';

it.each([
  ['1.2.3', '1.2.3', true],
  ['1.10.0', '1.9.9', true],
  ['2.0.0', '1.99.99', true],
  ['1.2.3-beta.1', '1.2.3', true],
  ['1.2.3', '1.2.4', false],
  ['1.9.9', '1.10.0', false],
  ['1.2.3', 'next', false],
])('version %s meets the minimum %s: %s', (appVersion, minimumVersion, expected) => {
  expect(meetsMinimumVersion(appVersion, minimumVersion)).toBe(expected);
});
