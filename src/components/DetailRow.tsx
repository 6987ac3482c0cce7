import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** A label and its value for `RowCard`. A value that does not fit moves below the label. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 1,
  },
  text: { flexShrink: 1 },
});
