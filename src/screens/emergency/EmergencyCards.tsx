import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EmergencyNumber } from '../../api/emergencyNumbers';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon, toIconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { createStyles, radius, spacing, toTone } from '../../theme';

interface EmergencyCardProps {
  entry: EmergencyNumber;
  label: string;
  onPress: () => void;
}

export function PoliceCard({ entry, label, onPress }: EmergencyCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={label} onPress={onPress} style={styles.police}>
      <GradientFill from="emergency" to="emergencyDeep" />
      <View style={styles.policeText}>
        <AppText variant="heading" color="onDark">
          {entry.label}
        </AppText>
        <AppText variant="display" color="onDark">
          {entry.number}
        </AppText>
        <AppText color="onDark">{t('emergency.tapToCall')}</AppText>
      </View>
      <View style={!isLargeText && styles.halo}>
        <View style={[styles.callCircle, isLargeText && styles.smallCallCircle]}>
          <Icon name="call" size={32} color="emergency" />
        </View>
      </View>
    </Touchable>
  );
}

export function EmergencyRow({ entry, label, onPress }: EmergencyCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {!isLargeText && <IconBadge icon={toIconName(entry.icon)} tone={toTone(entry.color)} />}
      <View style={[styles.rowText, !isLargeText && styles.sideBySide]}>
        <AppText variant="heading" style={styles.rowLabel}>
          {entry.label}
        </AppText>
        <AppText variant="title">{entry.number}</AppText>
      </View>
      <Icon name="call" size={20} color="success" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  police: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl - 2,
    borderRadius: radius.sheet - 4,
    overflow: 'hidden',
    backgroundColor: colors.emergency,
  },
  policeText: { flex: 1, gap: 2 },
  halo: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.onDarkTint },
  callCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onDark,
  },
  smallCallCircle: { width: 56, height: 56 },
  row: {
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  rowText: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  rowLabel: { flexShrink: 1 },
}));
