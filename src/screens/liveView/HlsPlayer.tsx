import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { escapeHtml } from '../../utils/html';
import type { PlayerProps } from './playerProps';

/** The web view reports no media errors, so the page posts `frame` and `error` itself. */
function buildPlayerHtml(streamUrl: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body { margin: 0 } video { display: block; width: 100vw; height: 100vh }</style>
<video autoplay muted playsinline src="${escapeHtml(streamUrl)}"></video>
<script>
  const video = document.querySelector('video');
  const sendMessage = message => ReactNativeWebView.postMessage(message);
  let lastTime = 0;
  video.onerror = video.onended = () => sendMessage('error');
  setInterval(() => {
    if (video.currentTime !== lastTime) sendMessage('frame');
    lastTime = video.currentTime;
  }, 1000);
</script>`;
}

export function HlsPlayer({ liveView, onFrame, onError }: PlayerProps) {
  const { WebView } = useDevice();
  const { colors } = useTheme();
  return (
    <WebView
      isScriptEnabled
      source={{ html: buildPlayerHtml(liveView.stream_url) }}
      accessibilityLabel={liveView.title}
      backgroundColor={colors.photoBackground}
      shouldLoadUrl={() => false}
      onMessage={message => (message === 'frame' ? onFrame() : onError())}
      onError={onError}
    />
  );
}
