import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
