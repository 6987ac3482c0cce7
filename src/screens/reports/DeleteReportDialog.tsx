import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useReportsStore } from '../../hooks/useReports';
import { useOverlay } from '../../hooks/useRuntime';
import { deleteReport } from '../../reports/reportActions';
import type { Report } from '../../stores/reportRecord';

interface DeleteReportDialogProps {
  report: Report;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteReportDialog({ report, onClose, onDeleted }: DeleteReportDialogProps) {
  const { t } = useTranslation();
  const store = useReportsStore();
  const showToast = useOverlay(overlay => overlay.showToast);

  async function confirmDeletion() {
    onClose();
    if (await deleteReport(store, report.localId)) {
      showToast({ text: t('reports.deleted') });
      onDeleted?.();
    } else {
      showToast({ text: t('reports.deleteFailed'), isError: true });
    }
  }

  const unsentKey = report.wasAttempted ? 'reports.deleteAttempted' : 'reports.deleteUnsent';
  return (
    <ConfirmDialog
      title={t('reports.deleteTitle')}
      explanation={t(report.status === 'sent' ? 'reports.deleteSent' : unsentKey)}
      confirmLabel={t('reports.deleteReport')}
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    />
  );
}
