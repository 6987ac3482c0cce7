import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { toIconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { useService } from '../../hooks/useRegistry';
import { useReportDraft } from '../../hooks/useReportDraft';
import { useReportsStore } from '../../hooks/useReports';
import { useIsLargeText } from '../../hooks/useTextWidth';
import type { StackParamList, StackScreenProps } from '../../navigation/types';
import { parseAnswers } from '../../registry/answers';
import { isOfKind, type Service } from '../../registry/service';
import type { Report } from '../../stores/reportRecord';
import { spacing, toTone } from '../../theme';
import { ReportFormLayout } from '../reports/form/ReportFormLayout';
import { ServiceFields } from './ServiceFields';
import { ServiceUnavailable } from './ServiceUnavailable';

type FormDefinition = NonNullable<Report['service']>;

function toFormDefinition(service: Service | undefined): FormDefinition | undefined {
  if (!isOfKind(service, 'form') || service.isPaused) {
    return undefined;
  }
  const { id, version, title, icon, color, config } = service;
  return { id, version, title, icon, color, config };
}

function ServiceForm({ definition, localId }: { definition: FormDefinition; localId?: string }) {
  const { fields, intro_text: introText } = definition.config;
  const isLargeText = useIsLargeText();
  const draft = useReportDraft({ kind: 'service', service: definition, localId });
  return (
    <ReportFormLayout
      draft={draft}
      title={definition.title}
      toAnswers={answers => parseAnswers(fields, answers).normalized}
    >
      {!!introText && (
        <View style={styles.introduction}>
          {!isLargeText && (
            <IconBadge icon={toIconName(definition.icon)} tone={toTone(definition.color)} />
          )}
          <AppText color="textSecondary" style={styles.introductionText}>
            {introText}
          </AppText>
        </View>
      )}
      <ServiceFields fields={fields} form={draft.form} />
    </ReportFormLayout>
  );
}

/**
 * Reads the definition once, from the draft when there is one. The server accepts every version, so
 * a form stays as it began when its service is changed, paused or hidden.
 */
function FrozenServiceForm({ serviceId, localId }: StackParamList['ServiceForm']) {
  const reportsStore = useReportsStore();
  const service = useService(serviceId);
  const [definition] = useState(
    () => reportsStore.getState().reports[localId ?? '']?.service ?? toFormDefinition(service),
  );
  return definition ? (
    <ServiceForm definition={definition} localId={localId} />
  ) : (
    <ServiceUnavailable service={service} />
  );
}

export function ServiceFormScreen({ route }: StackScreenProps<'ServiceForm'>) {
  return <FrozenServiceForm key={route.params.localId} {...route.params} />;
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
});
