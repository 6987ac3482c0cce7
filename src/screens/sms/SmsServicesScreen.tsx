import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRegistry } from '../../hooks/useRegistry';
import { useSmsServices } from '../../hooks/useSmsServices';
import type { StackScreenProps } from '../../navigation/types';
import { MIN_CONTROL_HEIGHT, radius } from '../../theme';
import { SmsCard } from './SmsCard';

const skeleton = [0, 1].map(index => (
  <Card key={index}>
    <Skeleton width="55%" height={20} />
    <Skeleton width="35%" />
    <Skeleton height={MIN_CONTROL_HEIGHT} borderRadius={radius.input} />
    <Skeleton height={MIN_CONTROL_HEIGHT} borderRadius={radius.button} />
  </Card>
));

export function SmsServicesScreen({ route }: StackScreenProps<'SmsServices'>) {
  const { t } = useTranslation();
  const { query } = useRegistry();
  const services = useSmsServices();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const requestedId = route.params?.serviceId;
  const orderedServices = [
    ...services.filter(service => service.id === requestedId),
    ...services.filter(service => service.id !== requestedId),
  ];

  return (
    <Screen title={t('services.smsTitle')}>
      <QueryContent
        query={query}
        skeleton={skeleton}
        getEmptyState={() =>
          services.length === 0 && {
            icon: 'chatbox-ellipses',
            title: t('services.smsEmpty'),
            explanation: t('services.smsEmptyHint'),
            isRefreshable: true,
          }
        }
      >
        {() => (
          <ScreenScrollView pullToRefresh={pullToRefresh}>
            <Notice tone="primary" icon="chatbox-ellipses" text={t('services.smsExplanation')} />
            {orderedServices.map(service => (
              <SmsCard key={service.id} service={service} />
            ))}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
