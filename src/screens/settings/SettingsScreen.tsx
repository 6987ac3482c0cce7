import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import type { StackScreenProps } from '../../navigation/types';
import { LanguageSection } from './LanguageSection';
import { LastSyncRow } from './LastSyncRow';
import { LocationRow } from './LocationRow';
import { PushTopicsSection } from './PushTopicsSection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <LanguageSection />
        <PushTopicsSection />
        <SectionTitle title={t('settings.general')} />
        <RowCard>
          <LocationRow />
          <LastSyncRow />
          <ListRow
            icon="shield-checkmark"
            tone="violet"
            title={t('settings.about')}
            subtitle={t('settings.aboutHint')}
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
