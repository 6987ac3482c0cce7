import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flexShrink: 1, paddingVertical: spacing.md - 1 },
  action: { justifyContent: 'center' },
});
