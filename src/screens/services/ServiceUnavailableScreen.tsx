import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useService } from '../../hooks/useRegistry';
import type { StackScreenProps } from '../../navigation/types';
import { getServiceRoute, isAvailable } from '../../registry/service';
import { ServiceUnavailable } from './ServiceUnavailable';

/** Opening it revalidates the registry, and it gives way to a service that has resumed. */
export function ServiceUnavailableScreen({
  navigation,
  route,
}: StackScreenProps<'ServiceUnavailable'>) {
  const service = useService(route.params.serviceId);
  const resumedService = service && isAvailable(service) ? service : undefined;

  useEffect(() => {
    if (resumedService) {
      const { name, params } = getServiceRoute(resumedService);
      navigation.dispatch(
        name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.replace(name, params),
      );
    }
  }, [resumedService, navigation]);

  return resumedService ? null : <ServiceUnavailable service={service} />;
}
