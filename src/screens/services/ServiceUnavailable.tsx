import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FullOutcome, type OutcomeProps } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import type { Service } from '../../registry/service';

function useOutcome(service: Service | undefined): OutcomeProps {
  const { t } = useTranslation();
  if (!service) {
    return {
      icon: 'archive',
      title: t('services.removedTitle'),
      explanation: t('services.removedHint'),
    };
  }
  if (service.isPaused) {
    return {
      icon: 'pause',
      tone: 'warning',
      title: t('services.pausedTitle'),
      explanation: service.statusMessage ?? t('services.pausedHint'),
    };
  }
  return {
    icon: 'arrow-up-circle',
    tone: 'primary',
    title: t('services.updateTitle'),
    explanation: t('services.updateHint'),
  };
}

/** Says why a service cannot be used: it is paused, needs a newer app, or is hidden (undefined). */
export function ServiceUnavailable({ service }: { service: Service | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <Screen title={service?.title ?? ''}>
      <FullOutcome
        {...useOutcome(service)}
        action={{ label: t('services.backToHome'), onPress: openHome }}
      />
    </Screen>
  );
}
