import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { createStyles, radius, spacing } from '../../theme';

export function SpeedCard({ speedKmh, limitKmh }: { speedKmh: number; limitKmh: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {t('checks.measuredSpeed')}
        </AppText>
        <View style={styles.speed}>
          <AppText variant="display">{speedKmh}</AppText>
          <AppText variant="heading" color="textSecondary">
            {t('checks.speedUnit')}
          </AppText>
        </View>
      </View>
      <View accessible style={[styles.limit, isLargeText && styles.limitRow]}>
        <View style={styles.sign}>
          <AppText variant="title" color="signInk">
            {limitKmh}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('checks.speedLimit')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  speed: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  limit: { alignItems: 'center', gap: spacing.xs },
  limitRow: { flexDirection: 'row', gap: spacing.sm },
  sign: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 7,
    borderColor: colors.emergency,
    borderRadius: radius.pill,
    backgroundColor: colors.signFace,
  },
}));
