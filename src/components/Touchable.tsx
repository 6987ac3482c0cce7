import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says; a control does not compile without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a role, a label, a thumb-sized target and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
