import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MIN_CONTROL_HEIGHT, radius, spacing } from '../../theme';

interface InputBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outline of a text input or a picker. */
export function InputBox({ isFocused, hasError, style, children }: InputBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, style, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
