import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { CheckResult } from '../../components/CheckResult';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Outcome } from '../../components/Outcome';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { StackScreenProps } from '../../navigation/types';
import { resemblesPersonalNumber } from '../../utils/checkValidation';

export function DocumentResultScreen({ navigation, route }: StackScreenProps<'DocumentResult'>) {
  const { result } = route.params;
  const { t } = useTranslation();
  const { formatLongDate, formatRecentTime } = useDateFormatter();
  // Non-breaking spaces keep the date on one line of the title.
  const date = result.invalid_since && formatLongDate(result.invalid_since).replace(/ /g, '\u00a0');

  return (
    <CheckResult
      title={t('checks.documentTitle')}
      onCheckAnother={() => navigation.popTo('DocumentCheck', { clearedAt: Date.now() })}
    >
      {result.invalid ? (
        <Outcome
          isResult
          icon="close-circle"
          tone="danger"
          title={t('checks.declaredInvalid', { date })}
          explanation={t('checks.declaredInvalidHint')}
        />
      ) : (
        <Outcome
          isResult
          icon="document-text"
          tone="primary"
          title={t('checks.notListed')}
          explanation={t('checks.notListedHint')}
        />
      )}
      {!result.invalid && resemblesPersonalNumber(result.doc_number) && (
        <Notice tone="warning" icon="warning" text={t('checks.personalNumberHint')} />
      )}
      <RowCard>
        <DetailRow label={t('checks.document')} value={t(`checks.${result.doc_type}`)} />
        <DetailRow label={t('checks.number')} value={result.doc_number} />
        <DetailRow
          label={t('checks.listUpdated')}
          value={formatRecentTime(result.list_updated_at)}
        />
      </RowCard>
      {result.invalid && (
        <RowCard>
          <ListRow
            icon="location"
            tone="violet"
            title={t('checks.foundDocument')}
            subtitle={t('checks.foundDocumentHint')}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Units', params: { type: 'station' } })
            }
          />
        </RowCard>
      )}
    </CheckResult>
  );
}
