import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PlayerProps } from './playerProps';

/** Makes each request's URL unique, so that no cache answers with an old picture. */
function buildFrameUrl(streamUrl: string): string {
  return `${streamUrl}${streamUrl.includes('?') ? '&' : '?'}frame=${Date.now()}`;
}

/** Loads each picture over the previous one, so that a refresh does not flicker. */
export function JpegPlayer({ liveView, onFrame, onError }: PlayerProps) {
  const { stream_url: streamUrl, refresh_s: refreshSeconds, title } = liveView;
  const [shownUrl, setShownUrl] = useState<string | null>(null);
  const [requestedUrl, setRequestedUrl] = useState(() => buildFrameUrl(streamUrl));

  useEffect(() => {
    if (shownUrl === null) {
      return;
    }
    const timer = setTimeout(
      () => setRequestedUrl(buildFrameUrl(streamUrl)),
      refreshSeconds * 1000,
    );
    return () => clearTimeout(timer);
  }, [shownUrl, streamUrl, refreshSeconds]);

  function showRequestedFrame() {
    setShownUrl(requestedUrl);
    onFrame();
  }

  return [...new Set([shownUrl ?? requestedUrl, requestedUrl])].map(uri => (
    <Image
      key={uri}
      accessible
      role="img"
      aria-label={title}
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onLoad={uri === shownUrl ? undefined : showRequestedFrame}
      onError={uri === shownUrl ? undefined : onError}
      style={StyleSheet.absoluteFill}
    />
  ));
}
