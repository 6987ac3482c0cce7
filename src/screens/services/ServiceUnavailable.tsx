import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FullOutcome, type OutcomeProps } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { useLinks } from '../../hooks/useLinks';
import { useRuntime } from '../../hooks/useRuntime';
import type { Service } from '../../registry/service';

function useOutcome(service: Service | undefined): OutcomeProps {
  const { t } = useTranslation();
  const { config, device } = useRuntime();
  const { openOrOfferCopy } = useLinks();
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
  const text = { title: t('services.updateTitle'), explanation: t('services.updateHint') };
  const outcome = { icon: 'arrow-up-circle', tone: 'primary', ...text } as const;
  const storeUrl = config.storeUrls[device.platform];
  if (!storeUrl) {
    return outcome;
  }
  const values = [{ text: storeUrl, copyLabel: t('common.copyAddress') }];
  const openStore = () => openOrOfferCopy([storeUrl], { ...text, values });
  return { ...outcome, action: { label: t('services.openStore'), onPress: openStore } };
}

/** Says why a service cannot be used: it is paused, needs a newer app, or is hidden (undefined). */
export function ServiceUnavailable({ service }: { service: Service | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <Screen title={service?.title ?? ''}>
      <FullOutcome
        action={{ label: t('services.backToHome'), onPress: openHome }}
        {...useOutcome(service)}
      />
    </Screen>
  );
}
