import type { ShareSheet } from '../../../src/device/types';
import type { PreviewLog } from '../previewLog';
import { showBanner } from '../showBanner';

export function createShareSheet(log: PreviewLog): ShareSheet {
  return {
    shareText(content) {
      log.sharedTexts.push(content);
      showBanner('Preview: a phone would share', content.message);
      return Promise.resolve();
    },
  };
}
