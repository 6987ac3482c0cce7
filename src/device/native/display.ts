import { AccessibilityInfo, PixelRatio } from 'react-native';
import type { DisplaySettings } from '../types';

export const display: DisplaySettings = {
  getFontScale: () => PixelRatio.getFontScale(),
  isReducedMotionEnabled: () => AccessibilityInfo.isReduceMotionEnabled().catch(() => false),
};
