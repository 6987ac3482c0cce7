import { useTranslation } from 'react-i18next';
import type { CopyPrompt } from '../stores/overlayStore';
import { buildMailtoUrl, buildTelUrl } from '../utils/links';
import { useDevice, useOverlay } from './useRuntime';

/** Hands links to other apps. Each link is tried without asking first, since that answer can be wrong. */
export function useLinks() {
  const { t } = useTranslation();
  const { links, clipboard } = useDevice();
  const showCopyPrompt = useOverlay(overlay => overlay.showCopyPrompt);
  const showToast = useOverlay(overlay => overlay.showToast);

  /** Tries `urls` in order, and shows `fallback` when no app opens any of them. */
  function openOrOfferCopy([url, ...remainingUrls]: string[], fallback: CopyPrompt): void {
    if (url === undefined) {
      showCopyPrompt(fallback);
      return;
    }
    links.openUrl(url).catch(() => openOrOfferCopy(remainingUrls, fallback));
  }

  function dialNumber(phoneNumber: string): void {
    openOrOfferCopy([buildTelUrl(phoneNumber)], {
      title: t('common.cannotCall'),
      explanation: t('common.cannotCallHint'),
      values: [{ text: phoneNumber, copyLabel: t('common.copyNumber') }],
    });
  }

  function composeEmail(email: string): void {
    openOrOfferCopy([buildMailtoUrl(email)], {
      title: t('common.cannotMail'),
      explanation: t('common.cannotMailHint'),
      values: [{ text: email, copyLabel: t('common.copyAddress') }],
    });
  }

  function openAppSettings(): void {
    links
      .openAppSettings()
      .catch(() => showToast({ text: t('common.settingsUnavailable'), isError: true }));
  }

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast({ text: t('common.copied') });
  }

  return { openOrOfferCopy, dialNumber, composeEmail, openAppSettings, copyText };
}
