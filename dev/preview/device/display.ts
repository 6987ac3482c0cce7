import type { DisplaySettings } from '../../../src/device/types';
import { previewOptions } from '../previewOptions';

export const display: DisplaySettings = {
  getFontScale: () => previewOptions.fontScale,
  isReducedMotionEnabled: () =>
    Promise.resolve(window.matchMedia('(prefers-reduced-motion: reduce)').matches),
};
