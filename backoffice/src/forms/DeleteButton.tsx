import { Button } from '@mui/material';
import { useState } from 'react';
import { useDeleteController } from 'react-admin';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Icon } from '../components/Icon';
import { t } from '../i18n';

export function DeleteButton({ text = t('editor.delete_text') }: { text?: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const { handleDelete, isPending } = useDeleteController({
    mutationMode: 'pessimistic',
    successMessage: 'editor.deleted',
    mutationOptions: { onError: setError },
  });
  return (
    <>
      <Button
        color="error"
        startIcon={<Icon name="trash-outline" size={18} />}
        onClick={() => setIsConfirming(true)}
      >
        {t('action.delete')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('editor.delete_title')}
          text={text}
          confirmLabel={t('action.delete')}
          isPending={isPending}
          error={error}
          onConfirm={handleDelete}
          onClose={() => {
            setIsConfirming(false);
            setError(null);
          }}
        />
      )}
    </>
  );
}
