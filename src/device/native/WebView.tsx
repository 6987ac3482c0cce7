import { View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../componentTypes';

// A URL outside this list would go to the system without reaching `shouldLoadUrl`.
const ALL_ORIGINS = ['*'];
const EMBEDDED_FRAME_URL_PATTERN = /^(https|about):/;

/** Replaces the library's English error page; the screen shows its own state after `onError`. */
const renderError = () => <View />;

export function WebView(props: WebViewProps) {
  const { source, backgroundColor, shouldLoadUrl, onMessage, onLoad, onError } = props;
  const initialUrl = 'uri' in source ? source.uri : 'about:blank';

  // iOS also asks about the initial document and about embedded frames.
  function handleLoadRequest({ url, isTopFrame }: { url: string; isTopFrame?: boolean }) {
    if (isTopFrame === false) {
      return EMBEDDED_FRAME_URL_PATTERN.test(url);
    }
    return url === initialUrl || shouldLoadUrl(url);
  }

  const handleError = () => onError?.();

  return (
    <NativeWebView
      source={source}
      accessibilityLabel={props.accessibilityLabel}
      style={{ backgroundColor }}
      // The app's own HTML already applies the phone's text size.
      textZoom={'html' in source ? 100 : undefined}
      javaScriptEnabled={props.isScriptEnabled}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      // A new window or a link preview would load its URL without asking.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      thirdPartyCookiesEnabled={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={'uri' in source}
      decelerationRate="normal"
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onLoad={() => onLoad?.()}
      onError={handleError}
      onHttpError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
      renderError={renderError}
    />
  );
}
