export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const GUTTER = spacing.lg;

export const radius = { badge: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MIN_CONTROL_HEIGHT = 52;
