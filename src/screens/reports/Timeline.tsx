import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { createStyles, spacing } from '../../theme';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'primary' },
  pending: { name: 'ellipse-outline', color: 'inputBorder' },
} as const;

export interface TimelineStep {
  state: keyof typeof MARKERS;
  title: string;
  caption?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {steps.map(({ state, title, caption }, index) => {
        const isLast = index === steps.length - 1;
        const spokenParts = [title, state === 'pending' && t('reports.stepPending'), caption];
        return (
          <View
            key={index}
            accessible
            aria-label={spokenParts.filter(Boolean).join(', ')}
            style={styles.step}
          >
            <View style={styles.rail}>
              <Icon {...MARKERS[state]} size={24} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <AppText variant="bodyMedium">{title}</AppText>
              {!!caption && (
                <AppText variant="caption" color="textSecondary">
                  {caption}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.divider },
  text: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: spacing.lg },
}));
