import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tile: { fontSize: 13, lineHeight: 16, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Four labels share one row, so they grow least. */
export const TAB_LABEL_MAX_FONT_SCALE = 1.15;

/** The header is pinned, so its title leaves room for the content and the keyboard. */
export const SCREEN_TITLE_MAX_FONT_SCALE = 1.3;

/**
 * Text that is already large grows less, so that a long word still fits a 320-point screen. At its
 * limit, each size is still larger than the body text.
 */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typography.title.fontSize) {
    return 1.3;
  }
  if (fontSize >= typography.subtitle.fontSize) {
    return 1.6;
  }
  return fontSize >= typography.heading.fontSize ? 1.8 : 2;
}
