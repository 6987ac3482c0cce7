import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { IconBadge } from '../../components/IconBadge';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import { useAuthorityName } from '../../hooks/useAuthorityName';
import { useRuntime } from '../../hooks/useRuntime';
import { createStyles, radius, spacing } from '../../theme';

const PRIVACY_TOPICS = [
  { key: 'account', icon: 'person', tone: 'primary' },
  { key: 'reports', icon: 'megaphone', tone: 'danger' },
  { key: 'photos', icon: 'image', tone: 'warning' },
  { key: 'location', icon: 'navigate', tone: 'violet' },
  { key: 'checks', icon: 'search', tone: 'success' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const authorityName = useAuthorityName();
  const { appVersion } = useRuntime().config;
  return (
    <Screen title={t('settings.about')}>
      <ScreenScrollView>
        <View style={styles.banner}>
          <GradientFill from="bannerStart" to="bannerEnd" />
          <View>
            <Logo height={56} />
          </View>
          <AppText variant="title" color="onDark">
            {t('common.appName')}
          </AppText>
          <AppText color="onDarkSecondary" align="center">
            {authorityName}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary">
            {t('settings.version', { version: appVersion })}
          </AppText>
        </View>
        <SectionTitle title={t('settings.privacy')} />
        {PRIVACY_TOPICS.map(({ key, icon, tone }) => (
          <Card key={key}>
            <View style={styles.topic}>
              <IconBadge icon={icon} tone={tone} size={36} />
              <AppText role="heading" variant="bodyStrong" style={styles.topicTitle}>
                {t(`settings.${key}Title`)}
              </AppText>
            </View>
            <AppText color="textSecondary">{t(`settings.${key}Text`)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.bannerStart,
  },
  topic: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicTitle: { flex: 1 },
}));
