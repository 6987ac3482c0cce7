import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useReports, useReportsStore } from '../../hooks/useReports';

/** Shown while the report's last change exists only in memory. */
export function WriteFailureNotice({ localId }: { localId: string }) {
  const { t } = useTranslation();
  const { updateReport } = useReportsStore().getState();
  const hasFailed = useReports(state => !!state.writeFailures[localId]);
  return (
    hasFailed && (
      <Notice
        isAlert
        tone="danger"
        icon="alert-circle"
        title={t('reportForm.notSaved')}
        text={t('reportForm.notSavedHint')}
        action={{ label: t('common.retry'), onPress: () => void updateReport(localId, () => ({})) }}
      />
    )
  );
}
