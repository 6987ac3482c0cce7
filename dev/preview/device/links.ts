import type { LinkOpener } from '../../../src/device/types';
import type { PreviewLog } from '../previewLog';
import { previewOptions } from '../previewOptions';
import { showBanner } from '../showBanner';

export function createLinkOpener(log: PreviewLog): LinkOpener {
  function openUrl(url: string): Promise<void> {
    if (previewOptions.areLinksUnavailable) {
      return Promise.reject(new Error(`no app handles url "${url}"`));
    }
    log.openedUrls.push(url);
    showBanner('Preview: a phone would open', url);
    return Promise.resolve();
  }

  return { openUrl, openAppSettings: () => openUrl('app-settings:') };
}
