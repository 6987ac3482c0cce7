import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { CheckResult } from '../../components/CheckResult';
import { DetailRow } from '../../components/DetailRow';
import { Outcome } from '../../components/Outcome';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { StackScreenProps } from '../../navigation/types';

/** Neutral in tone: only staff know whether a row is good or bad news. */
export function ServiceLookupResultScreen({
  navigation,
  route,
}: StackScreenProps<'ServiceLookupResult'>) {
  const { serviceId, title, result } = route.params;
  const { t } = useTranslation();
  const { formatRecentTime } = useDateFormatter();
  return (
    <CheckResult
      title={title}
      onCheckAnother={() => navigation.popTo('ServiceLookup', { serviceId, clearedAt: Date.now() })}
    >
      <Outcome isResult icon="document-text" tone="primary" title={t('services.lookupFound')} />
      <RowCard>
        {result.result_values
          .filter(({ value }) => value !== '')
          .map(({ label, value }, index) => (
            <DetailRow key={index} label={label} value={value} />
          ))}
        <DetailRow
          label={t('checks.listUpdated')}
          value={formatRecentTime(result.list_updated_at)}
        />
      </RowCard>
    </CheckResult>
  );
}
