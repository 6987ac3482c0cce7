const sharedColors = {
  accent: '#FFB800',
  onAccent: '#0F172A',
  emergency: '#D7212F',
  emergencyDeep: '#A5121E',
  bannerStart: '#0F172A',
  bannerEnd: '#14306B',
  /** Text and icons on the banner, on `emergency` and on `scrim`. */
  onDark: '#FFFFFF',
  onDarkSecondary: '#CBD5E1',
  onDarkTint: 'rgba(255, 255, 255, 0.16)',
  shadow: 'rgba(15, 23, 42, 0.14)',
  photoBackground: '#000000',
  /** Licence plates and road signs look the same in both themes. */
  signFace: '#FFFFFF',
  signInk: '#0F172A',
  plateBand: '#1D4ED8',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F1F5F9',
  surface: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#55657B',
  divider: '#E2E8F0',
  segmentTrack: '#E2E8F0',
  selectedSegment: '#FFFFFF',
  switchTrack: '#8593A8',
  scrim: 'rgba(15, 23, 42, 0.62)',
  inputBorder: '#8593A8',
  primary: '#1D4ED8',
  primaryTint: '#E6EEFF',
  onPrimary: '#FFFFFF',
  danger: '#C81E2B',
  dangerTint: '#FDECEC',
  success: '#047857',
  successTint: '#E3F6EE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  violet: '#6D28D9',
  violetTint: '#F0EAFE',
  neutral: '#55657B',
  neutralTint: '#E2E8F0',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0B1220',
  surface: '#162033',
  text: '#F1F5F9',
  textSecondary: '#9AA9BF',
  divider: '#26334A',
  segmentTrack: '#162033',
  selectedSegment: '#33435F',
  switchTrack: '#5F6F88',
  scrim: 'rgba(0, 0, 0, 0.7)',
  inputBorder: '#8593A8',
  primary: '#8DB2FF',
  primaryTint: '#1B2C52',
  onPrimary: '#0B1220',
  danger: '#FF8F8F',
  dangerTint: '#3B1B22',
  success: '#5FD6A6',
  successTint: '#10332A',
  warning: '#FBCB6B',
  warningTint: '#3A2E12',
  violet: '#BFA6FF',
  violetTint: '#2A2150',
  neutral: '#9AA9BF',
  neutralTint: '#26334A',
};

export const TONES = ['primary', 'danger', 'success', 'warning', 'violet', 'neutral'] as const;

/** A foreground color that has a matching `…Tint` background. */
export type Tone = (typeof TONES)[number];

/** Maps a color name from the server to a tone; an unknown one gets the default. */
export function toTone(colorName: string): Tone {
  return TONES.find(tone => tone === colorName) ?? 'primary';
}
