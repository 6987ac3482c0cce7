import { useEffect, useEffectEvent, useRef } from 'react';
import type { WebViewProps } from '../../../src/device/componentTypes';
import { applyPhoneFont } from './applyPhoneFont';

/** Precedes the page's own markup, so that the page's content security policy does not block it. */
const BRIDGE_SCRIPT = `<!doctype html><script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(String(data), '*') };
</script>`;

export function WebView(props: WebViewProps) {
  const { source, isScriptEnabled, shouldLoadUrl } = props;
  const frameRef = useRef<HTMLIFrameElement>(null);

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) {
      props.onMessage?.(event.data);
    }
  });
  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  function handleLoad() {
    // The document is null for a page that runs scripts or has another origin.
    const frameDocument = frameRef.current?.contentDocument;
    if (frameDocument) {
      void applyPhoneFont(frameDocument);
      frameDocument.addEventListener('click', event => {
        const link = (event.target as Element).closest('a');
        if (link && !shouldLoadUrl(link.href)) {
          event.preventDefault();
        }
      });
    }
    props.onLoad?.();
  }

  return (
    <iframe
      ref={frameRef}
      className="web-view"
      title={props.accessibilityLabel}
      style={{ backgroundColor: props.backgroundColor }}
      sandbox={isScriptEnabled ? 'allow-scripts' : 'allow-same-origin'}
      allow="autoplay"
      src={'uri' in source ? source.uri : undefined}
      srcDoc={'html' in source ? (isScriptEnabled ? BRIDGE_SCRIPT : '') + source.html : undefined}
      onLoad={handleLoad}
    />
  );
}
