import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useReports, useReportsStore } from '../../hooks/useReports';
import { useIsLargeText } from '../../hooks/useTextWidth';

/**
 * Shown while the report's last change exists only in memory. It is pinned in a footer, so large
 * text gets a short form that leaves room for the content.
 */
export function WriteFailureNotice({ localId }: { localId: string }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { updateReport } = useReportsStore().getState();
  const hasFailed = useReports(state => !!state.writeFailures[localId]);
  const retryWrite = () => void updateReport(localId, () => ({}));
  const content = isLargeText
    ? { text: t('reportForm.notSavedShort'), onPress: retryWrite }
    : {
        title: t('reportForm.notSaved'),
        text: t('reportForm.notSavedHint'),
        action: { label: t('common.retry'), onPress: retryWrite },
      };
  return hasFailed && <Notice isAlert tone="danger" icon="alert-circle" {...content} />;
}
