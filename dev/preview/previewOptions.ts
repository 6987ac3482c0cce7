const parameters = new URLSearchParams(window.location.search);

/** Device states that a browser cannot produce, selected by URL parameters. */
export const previewOptions = {
  platform: parameters.get('platform') === 'ios' ? 'ios' : 'android',
  areLinksUnavailable: parameters.get('links') === 'unavailable',
  isGalleryDenied: parameters.get('gallery') === 'denied',
  isMapUnavailable: parameters.get('map') === 'unavailable',
  isMapCrashing: parameters.get('map') === 'crash',
  areNotificationsDenied: parameters.get('notifications') === 'denied',
  usesSamplePush: parameters.get('push') === 'sample',
  fontScale: Number(parameters.get('fontScale')) || 1,
} as const;
