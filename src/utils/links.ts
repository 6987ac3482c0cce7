import type { Coordinates, PhonePlatform } from '../device/types';

function stripPhoneNumber(phoneNumber: string): string {
  // The trunk prefix in "+387 (0)51" is not dialed after a country code.
  return phoneNumber.replace(/^(\s*(?:\+|00)[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function buildTelUrl(phoneNumber: string): string {
  return `tel:${stripPhoneNumber(phoneNumber)}`;
}

export function buildMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function buildSmsUrl(platform: PhonePlatform, phoneNumber: string, body: string): string {
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${stripPhoneNumber(phoneNumber)}${separator}body=${encodeURIComponent(body)}`;
}

/** Lists the navigation links to try, in order. None holds the origin, which stays on the phone. */
export function buildRouteUrls(platform: PhonePlatform, { lat, lon }: Coordinates): string[] {
  const destination = `${lat},${lon}`;
  return platform === 'ios'
    ? [`https://maps.apple.com/?daddr=${destination}`]
    : [`google.navigation:q=${destination}`, `geo:${destination}?q=${destination}`];
}

/** The server's file URLs are relative to `apiUrl`. */
export function resolveFileUrl(apiUrl: string, url: string): string {
  return url.startsWith('/') ? apiUrl + url : url;
}
