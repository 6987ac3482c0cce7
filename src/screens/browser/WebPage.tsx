import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useRuntime } from '../../hooks/useRuntime';
import { createStyles, spacing, useTheme } from '../../theme';
import { classifyLink } from '../../utils/classifyLink';

interface WebPageProps {
  url: string;
  label: string;
  isLoading: boolean;
  onLoad: () => void;
  onError: () => void;
}

/** Follows HTTPS links in place, and treats every other link as the rest of the app does. */
export function WebPage({ url, label, isLoading, onLoad, onError }: WebPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { config, device } = useRuntime();
  const openLink = useOpenLink();
  const source = useMemo(() => ({ uri: url }), [url]);

  function shouldLoadUrl(nextUrl: string): boolean {
    const { kind } = classifyLink(nextUrl, config.apiUrl);
    const isDisplayable = kind === 'page' || (kind === 'document' && device.platform === 'ios');
    if (!isDisplayable) {
      openLink(nextUrl);
    }
    return isDisplayable;
  }

  return (
    <View style={styles.page}>
      <device.WebView
        source={source}
        accessibilityLabel={label}
        // A page without a background of its own expects white behind its dark text.
        backgroundColor={colors.signFace}
        isScriptEnabled
        shouldLoadUrl={shouldLoadUrl}
        onLoad={onLoad}
        onError={onError}
      />
      {isLoading && (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.divider },
  // The page shows through as it arrives, since its load event also waits for every image.
  spinner: {
    position: 'absolute',
    top: spacing.xl,
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: spacing.xl,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
