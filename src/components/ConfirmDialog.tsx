import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmDialogProps {
  title: string;
  explanation: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, explanation, confirmLabel, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button variant="emergency" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet title={title} explanation={explanation} onClose={onCancel} footer={buttons} />
  );
}
