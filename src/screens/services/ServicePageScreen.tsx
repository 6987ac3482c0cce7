import { HtmlView } from '../../components/HtmlView';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useRegistry, useService } from '../../hooks/useRegistry';
import type { StackScreenProps } from '../../navigation/types';
import { isOfKind } from '../../registry/service';
import { ServiceUnavailable } from './ServiceUnavailable';

/** The page's body is part of the stored registry, so it opens offline and never loads. */
export function ServicePageScreen({ route }: StackScreenProps<'ServicePage'>) {
  const { query } = useRegistry();
  const service = useService(route.params.serviceId);
  if (!isOfKind(service, 'page') || service.isPaused) {
    return <ServiceUnavailable service={service} />;
  }
  return (
    <Screen title={service.title}>
      <QueryContent query={query} skeleton={null}>
        {() => <HtmlView html={service.config.body_html} label={service.title} />}
      </QueryContent>
    </Screen>
  );
}
