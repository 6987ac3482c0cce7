import type { ArticleNotification } from '../../src/device/types';

/** What the app handed to the operating system. End-to-end tests read it as `window.preview`. */
export interface PreviewLog {
  openedUrls: string[];
  sharedTexts: { title: string; message: string }[];
  notifications: ArticleNotification[];
}

declare global {
  interface Window {
    preview: PreviewLog;
  }
}

export function createPreviewLog(): PreviewLog {
  window.preview = { openedUrls: [], sharedTexts: [], notifications: [] };
  return window.preview;
}
