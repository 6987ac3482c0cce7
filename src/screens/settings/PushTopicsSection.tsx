import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ARTICLE_CATEGORIES, type ArticleCategory } from '../../api/articles';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { usePermission } from '../../hooks/usePermission';
import { useDevice, useSettings } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { useSaveFailureToast } from './useSaveFailureToast';

export function PushTopicsSection() {
  const { t } = useTranslation();
  const pushTopics = useSettings(settings => settings.pushTopics);
  const setPushTopics = useSettings(settings => settings.setPushTopics);
  const permission = usePermission(useDevice().notifications);
  const showSaveFailure = useSaveFailureToast();
  const isPermissionMissing = permission.status === 'denied' || permission.status === 'blocked';

  function toggleTopic(topic: ArticleCategory, isOn: boolean) {
    const otherTopics = pushTopics.filter(each => each !== topic);
    setPushTopics(isOn ? [...otherTopics, topic] : otherTopics).catch(showSaveFailure);
    if (isOn && otherTopics.length === 0 && permission.status !== 'granted') {
      void permission.requestPermission();
    }
  }

  return (
    <>
      <SectionTitle title={t('settings.notifications')} />
      <RowCard>
        {ARTICLE_CATEGORIES.map(topic => (
          <View key={topic} style={styles.row}>
            <SwitchRow
              label={t(`news.category_${topic}`)}
              value={pushTopics.includes(topic)}
              onChange={isOn => toggleTopic(topic, isOn)}
            />
          </View>
        ))}
      </RowCard>
      {pushTopics.length > 0 && isPermissionMissing && (
        <Notice
          tone="warning"
          icon="notifications-off"
          text={t('settings.notificationsOff')}
          action={{ label: t('settings.allow'), onPress: permission.requestOrOpenSettings }}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('settings.notificationsHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
