import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_CONTROL_HEIGHT, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" color="primary" />
  ) : (
    <Icon name="ellipse-outline" color="inputBorder" />
  );
}

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RadioRow({ label, isSelected, onPress, style }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <AppText variant={isSelected ? 'bodyMedium' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <RadioMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
