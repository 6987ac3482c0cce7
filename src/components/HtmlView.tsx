import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../hooks/useOpenLink';
import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../theme';
import { escapeHtml } from '../utils/html';
import { buildStyleSheet } from './html/buildStyleSheet';
import { prepareHtmlBody, type HtmlPhoto } from './html/prepareHtmlBody';
import { FullOutcome } from './Outcome';
import { PhotoViewer } from './PhotoViewer';

interface HtmlViewProps {
  /** Sanitized by the server. Any other value in it must have passed through `escapeHtml`. */
  html: string;
  /** Names the content for a screen reader. */
  label: string;
}

/** Allows images from the API address only, so that reading a page contacts no third party. */
function buildContentSecurityPolicy(apiUrl: string): string {
  return `default-src 'none'; img-src ${apiUrl}/ data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`;
}

/** Staff-written HTML in the app's theme, with script off. It fills its parent and scrolls. */
export function HtmlView({ html, label }: HtmlViewProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { config, device } = useRuntime();
  const openLink = useOpenLink();
  const [openPhoto, setOpenPhoto] = useState<HtmlPhoto | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const photoLabel = t('browser.photo');
  const body = useMemo(
    () => prepareHtmlBody(html, config.apiUrl, photoLabel),
    [html, config.apiUrl, photoLabel],
  );

  const page = `<!doctype html><html lang="${escapeHtml(i18n.language)}"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${escapeHtml(buildContentSecurityPolicy(config.apiUrl))}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="${isDark ? 'dark' : 'light'}">
<title>${escapeHtml(label)}</title>
<style>${buildStyleSheet(colors, device.display.getFontScale())}</style>
</head><body>${body.markup}</body></html>`;
  // A new source object can reload the web view, which loses the reader's scroll position.
  const source = useMemo(() => ({ html: page }), [page]);

  function interceptLink(url: string): boolean {
    const photo = body.photosByLink.get(url);
    if (photo) {
      setOpenPhoto(photo);
    } else {
      openLink(url, body.titlesByLink.get(url));
    }
    return false;
  }

  if (hasFailed) {
    return (
      <FullOutcome
        icon="document-text"
        title={t('browser.loadFailed')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <device.WebView
        source={source}
        accessibilityLabel={label}
        backgroundColor={colors.background}
        isScriptEnabled={false}
        shouldLoadUrl={interceptLink}
        onError={() => setHasFailed(true)}
      />
      {openPhoto && <PhotoViewer {...openPhoto} onClose={() => setOpenPhoto(null)} />}
    </>
  );
}
