import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { useTextWidth } from '../../hooks/useTextWidth';
import { createStyles, GUTTER, radius, spacing } from '../../theme';

/** Below this text width, the app's name gives its room to the Emergency button. */
const MIN_APP_NAME_WIDTH = 340;

export function HomeTopBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasAppName = useTextWidth() >= MIN_APP_NAME_WIDTH;
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm + 2 }]}>
      <View style={styles.brand}>
        <Logo height={28} />
        {hasAppName && (
          <AppText variant="heading" color="onDark">
            {t('common.appName')}
          </AppText>
        )}
      </View>
      <Button
        isCompact
        variant="emergency"
        icon="call"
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
  emergency: { paddingRight: spacing.lg, borderRadius: radius.pill },
}));
