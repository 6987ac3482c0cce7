import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lookUpRow, registryResource } from '../../api/services';
import { CheckForm } from '../../components/CheckForm';
import { useCheck } from '../../hooks/useCheck';
import { useService } from '../../hooks/useRegistry';
import type { StackScreenProps } from '../../navigation/types';
import { parseAnswers } from '../../registry/answers';
import { isOfKind, type ServiceOfKind } from '../../registry/service';
import { ServiceFields, type AnswerValues } from './ServiceFields';
import { ServiceUnavailable } from './ServiceUnavailable';

function LookupForm({ service }: { service: ServiceOfKind<'lookup'> }) {
  const { id: serviceId, title, description, config } = service;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const form = useForm<AnswerValues>({ mode: 'onTouched', defaultValues: { answers: {} } });
  const check = useCheck(
    form,
    (apiClient, { answers }) =>
      lookUpRow(apiClient, serviceId, parseAnswers(config.fields, answers).normalized),
    result => navigation.navigate('ServiceLookupResult', { serviceId, title, result }),
  );

  useEffect(() => {
    // Either reply can mean that the service was paused, hidden or changed since it was opened.
    if (check.error?.kind === 'not_found' || check.error?.kind === 'rejected') {
      void queryClient.invalidateQueries({ queryKey: [registryResource.path] });
    }
  }, [check.error, queryClient]);

  return (
    <CheckForm
      title={title}
      explanation={description ?? t('services.lookupHint')}
      notFound={{ title: t('services.lookupNotFound'), explanation: config.not_found_text }}
      check={check}
    >
      <ServiceFields fields={config.fields} form={form} onSearch={check.submit} />
    </CheckForm>
  );
}

export function ServiceLookupScreen({ route }: StackScreenProps<'ServiceLookup'>) {
  const service = useService(route.params.serviceId);
  return isOfKind(service, 'lookup') && !service.isPaused ? (
    <LookupForm key={route.params.clearedAt} service={service} />
  ) : (
    <ServiceUnavailable service={service} />
  );
}
