import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { CheckResult } from '../../components/CheckResult';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { useSmsServices } from '../../hooks/useSmsServices';
import type { StackScreenProps } from '../../navigation/types';
import { formatDecimal } from '../../i18n/formatDecimal';
import { SpeedCard } from './SpeedCard';
import { ViolationPhoto } from './ViolationPhoto';

const FINES_SERVICE_ID = 'fines';

/** Drops the offset, so that a phone abroad shows the time that the notice and the photo show. */
function toWallTime(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

export function ViolationResultScreen({ navigation, route }: StackScreenProps<'ViolationResult'>) {
  const { violation } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { currencyLabel } = useRuntime().config;
  const language = useSettings(settings => settings.language);
  const hasSmsServices = useSmsServices().length > 0;

  return (
    <CheckResult
      title={t('checks.violationResultTitle', { ref: violation.ref })}
      onCheckAnother={() => navigation.popTo('ViolationCheck', { clearedAt: Date.now() })}
    >
      {violation.photo_url ? (
        <ViolationPhoto url={violation.photo_url} />
      ) : (
        <Notice tone="neutral" icon="image" text={t('checks.noPhoto')} />
      )}
      <SpeedCard speedKmh={violation.speed_kmh} limitKmh={violation.limit_kmh} />
      <RowCard>
        <DetailRow
          label={t('checks.occurredAt')}
          value={formatDateTime(toWallTime(violation.occurred_at))}
        />
        <DetailRow label={t('checks.place')} value={violation.location_text} />
        <DetailRow label={t('checks.plate')} value={violation.plate} />
        {violation.fine_amount != null && (
          <DetailRow
            label={t('checks.fine')}
            value={`${formatDecimal(violation.fine_amount, 2, language)} ${currencyLabel}`}
          />
        )}
        {violation.penalty_points != null && (
          <DetailRow label={t('checks.penaltyPoints')} value={String(violation.penalty_points)} />
        )}
      </RowCard>
      {hasSmsServices && (
        <RowCard>
          <ListRow
            icon="cash"
            tone="success"
            title={t('checks.finesTitle')}
            subtitle={t('checks.finesHint')}
            onPress={() => navigation.navigate('SmsServices', { serviceId: FINES_SERVICE_ID })}
          />
        </RowCard>
      )}
    </CheckResult>
  );
}
