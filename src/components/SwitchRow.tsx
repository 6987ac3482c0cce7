import type { Ref } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  ref?: Ref<View>;
}

/** The whole row is the switch, so the label is part of the touch target. */
export function SwitchRow({ label, hint, value, onChange, ref }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {!!hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onDark },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
