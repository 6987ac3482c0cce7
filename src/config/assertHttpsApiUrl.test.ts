import { assertHttpsApiUrl } from './assertHttpsApiUrl';
import { releaseConfig } from './releaseConfig';

it('accepts the release apiUrl', () => {
  expect(() => assertHttpsApiUrl(releaseConfig.apiUrl)).not.toThrow();
});

it('accepts a port and a path prefix', () => {
  expect(() => assertHttpsApiUrl('https://police.example:8443/app')).not.toThrow();
});

it.each(['http://police.example', 'police.example', 'https://', ' https://police.example', ''])(
  'refuses apiUrl "%s" and names it',
  apiUrl => {
    expect(() => assertHttpsApiUrl(apiUrl)).toThrow(`but is "${apiUrl}"`);
  },
);
