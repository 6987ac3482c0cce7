import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextWidth';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  /** Overrides the spoken title and subtitle. */
  label?: string;
  onPress?: () => void;
}

/** A row for `RowCard`. Large text takes the icon's width, so that long words stay whole. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone = 'primary', trailing, label, onPress } = props;
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const spokenText = label ?? [title, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={spokenText} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  text: { flex: 1 },
});
