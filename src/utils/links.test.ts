import { buildMailtoUrl, buildRouteUrls, buildSmsUrl, buildTelUrl } from './links';

it.each([
  ['051/000-101', 'tel:051000101'],
  ['122', 'tel:122'],
  ['+387 51 000 101', 'tel:+38751000101'],
  ['00387 (0)65 123-456', 'tel:0038765123456'],
])('dials %s as %s', (phoneNumber, expected) => {
  expect(buildTelUrl(phoneNumber)).toBe(expected);
});

it.each([
  ['android', 'sms:091000100?body=KAZNE%200012345678'],
  ['ios', 'sms:091000100&body=KAZNE%200012345678'],
])('encodes the SMS body with the separator of %s', (platform, expected) => {
  expect(buildSmsUrl(platform, '091 000 100', 'KAZNE 0012345678')).toBe(expected);
});

it('keeps an email address from adding mail headers', () => {
  expect(buildMailtoUrl('a?bcc=b@example.org')).toBe('mailto:a%3Fbcc%3Db@example.org');
});

it.each([
  ['ios', ['https://maps.apple.com/?daddr=44.7,17.1']],
  ['android', ['google.navigation:q=44.7,17.1', 'geo:44.7,17.1?q=44.7,17.1']],
])('routes to the destination alone on %s', (platform, expected) => {
  expect(buildRouteUrls(platform, { lat: 44.7, lon: 17.1 })).toEqual(expected);
});
