import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, GUTTER, radius, spacing, typography } from '../../theme';
import { BannerFill } from './BannerFill';
import { estimateTextWidth } from './estimateTextWidth';

/** The width of everything in the bar but its two texts: gutters, gaps, the logo and the icons. */
const NON_TEXT_WIDTH = 182;

/** The app's name, and then the logo and the icon, give their room to the Emergency label. */
function useVisibleParts() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useDevice().display.getFontScale();
  const labelWidth = estimateTextWidth(t('home.emergency'), typography.labelStrong.fontSize);
  const nameWidth = estimateTextWidth(t('common.appName'), typography.heading.fontSize);
  const freeWidth = (width - NON_TEXT_WIDTH) / fontScale - labelWidth;
  return { hasGraphics: freeWidth >= 0, hasAppName: freeWidth >= nameWidth };
}

export function HomeTopBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { hasGraphics, hasAppName } = useVisibleParts();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm + 2 }]}>
      <BannerFill />
      <View style={styles.brand}>
        {hasGraphics && <Logo height={28} />}
        {hasAppName && (
          <AppText variant="heading" color="onDark">
            {t('common.appName')}
          </AppText>
        )}
      </View>
      <Button
        isCompact
        variant="emergency"
        icon={hasGraphics ? 'call' : undefined}
        label={t('home.emergency')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Emergency' })}
        style={styles.emergency}
      />
      <IconButton
        icon="settings-outline"
        label={t('home.settings')}
        color="onDark"
        background="onDarkTint"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm + 2,
    backgroundColor: colors.bannerStart,
  },
  brand: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  emergency: { paddingHorizontal: spacing.md + 2, borderRadius: radius.pill },
}));
