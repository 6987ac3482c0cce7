import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../hooks/useTextWidth';
import {
  MIN_CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  emergency: { background: 'emergency', foreground: 'onDark' },
  destructive: { background: 'transparent', foreground: 'danger' },
  disabled: { background: 'neutralTint', foreground: 'neutral' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a button inside a card or a notice. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isBusy, isDisabled, isCompact, style } = props;
  const { colors } = useTheme();
  // Large text wraps, which would leave the icon alone at the edge.
  const hasIconRoom = !useIsLargeText() || isCompact;
  const { background, foreground } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && hasIconRoom && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
