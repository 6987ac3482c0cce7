import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useReports } from '../../hooks/useReports';
import { createStyles, radius, spacing } from '../../theme';

export function UploadProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = useReports(state => Math.floor(state.uploadFraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('reports.uploadProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {percent < 100
          ? t('reports.uploadPercent', { percent })
          : t('reports.awaitingConfirmation')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  progress: { gap: spacing.sm - 2 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
