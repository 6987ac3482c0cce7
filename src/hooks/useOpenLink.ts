import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { classifyLink } from '../utils/classifyLink';
import { resolveFileUrl } from '../utils/links';
import { useLinks } from './useLinks';
import { useOverlay, useRuntime } from './useRuntime';

/** Returns a function that hands a web address to the system's browser or viewer. */
export function useOpenExternally(): (url: string) => void {
  const { t } = useTranslation();
  const { openOrOfferCopy } = useLinks();
  return url =>
    openOrOfferCopy([url], {
      title: t('browser.noApp'),
      explanation: t('browser.noAppHint'),
      values: [{ text: url, copyLabel: t('browser.copyLink') }],
    });
}

/** Returns a function that opens a link from server content. `title` heads the in-app browser. */
export function useOpenLink(): (url: string, title?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config, device } = useRuntime();
  const { dialNumber, composeEmail } = useLinks();
  const openExternally = useOpenExternally();
  const showToast = useOverlay(overlay => overlay.showToast);

  return (url, title) => {
    const target = classifyLink(resolveFileUrl(config.apiUrl, url), config.apiUrl);
    if (target.kind === 'refused') {
      showToast({ text: t('browser.linkRefused'), isError: true });
    } else if (target.kind === 'phone') {
      dialNumber(target.phoneNumber);
    } else if (target.kind === 'email') {
      composeEmail(target.email);
    } else if (target.kind === 'document' && device.platform === 'android') {
      // Android's WebView cannot display PDF or Office files.
      openExternally(target.url);
    } else {
      navigation.navigate('Browser', { url: target.url, title });
    }
  };
}
