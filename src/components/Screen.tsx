import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, SCREEN_TITLE_MAX_FONT_SCALE, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardPaddingView } from './KeyboardPaddingView';

interface ScreenProps {
  /** A screen without a title has no header. */
  title?: string;
  /** A tab has a large title and no Back button, and the tab bar clears the bottom inset for it. */
  isTab?: boolean;
  headerAction?: ReactNode;
  /** The main action, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Sets the status bar's style while the calling screen is focused. */
export function ScreenStatusBar({ isOnDark }: { isOnDark: boolean }) {
  return useIsFocused() && <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />;
}

export function Screen({ title, isTab = false, headerAction, footer, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardPaddingView
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenStatusBar isOnDark={isDark} />
      {title !== undefined && (
        <View style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <AppText
            role="heading"
            testID="screen-title"
            maxFontSizeMultiplier={SCREEN_TITLE_MAX_FONT_SCALE}
            variant={isTab ? 'title' : 'heading'}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerAction}
        </View>
      )}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </KeyboardPaddingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: spacing.xs,
  },
  tabHeader: { minHeight: 68, paddingHorizontal: GUTTER },
  title: { flex: 1 },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
