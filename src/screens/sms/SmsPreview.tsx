import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStyles, radius, spacing } from '../../theme';
import { spellOut } from '../../utils/text';

/** Writes `091000100` as `091 000 100`. A short code, or a number that staff formatted, stays. */
function formatShortNumber(shortNumber: string): string {
  return shortNumber.replace(/^(\d{3})(\d{3})(\d{3,4})$/, '$1 $2 $3');
}

export function SmsPreview({ message, shortNumber }: { message: string; shortNumber: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="note"
      aria-label={t('services.smsPreview', { message, number: spellOut(shortNumber) })}
      style={styles.preview}
    >
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('services.smsRecipient', { number: formatShortNumber(shortNumber) })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  message: { flexShrink: 1, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
