const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+(\/\S*)?$/;

/** Reports hold personal data, so a release must never send them in clear text. */
export function assertHttpsApiUrl(apiUrl: string): void {
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(`apiUrl must be an https:// URL in a release build, but is "${apiUrl}"`);
  }
}
