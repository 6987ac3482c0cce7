import { Alert, AlertTitle, Button, Card, Stack, Typography } from '@mui/material';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  LinkBase,
  useDataProvider,
  useDeleteController,
  useRecordContext,
  type RaRecord,
} from 'react-admin';
import { useFormContext, useFormState } from 'react-hook-form';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Icon } from '../components/Icon';
import { useResourceName } from '../components/Page';
import { t } from '../i18n';
import { colors } from '../theme';
import { UPLOAD_MUTATION_KEY } from './fileInputs';
import { mergeEdits } from './mergeEdits';

interface EditorFooterProps {
  canDelete: boolean;
  /** Called after a merge has replaced the form's values. */
  onMerged: () => void;
}

export function EditorFooter({ canDelete, onMerged }: EditorFooterProps) {
  const resource = useResourceName();
  const record = useRecordContext();
  const { errors, isSubmitting, submitCount } = useFormState();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const [errorCode, error] = Object.entries(errors.root ?? {})[0] ?? [];

  useEffect(() => {
    const firstInvalidInput = document.querySelector<HTMLElement>('main [aria-invalid="true"]');
    firstInvalidInput?.focus({ preventScroll: true });
    firstInvalidInput?.scrollIntoView({ block: 'center' });
  }, [submitCount]);

  return (
    <Card
      sx={{
        position: 'sticky',
        bottom: 12,
        zIndex: 2,
        mt: 2,
        p: 1.5,
        boxShadow: `0 4px 24px ${colors.shadow}`,
      }}
    >
      {record && (
        <ConflictAlert
          onMerged={onMerged}
          record={record}
          isVisible={errorCode === 'stale_revision'}
        />
      )}
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
        <Button
          type="submit"
          variant="contained"
          loading={isSubmitting}
          disabled={isUploading}
          sx={{ px: 4 }}
        >
          {t('action.save')}
        </Button>
        <Button component={LinkBase} to={`/${resource}`}>
          {t('action.cancel')}
        </Button>
        <Typography
          role="alert"
          variant="body2"
          color="error"
          sx={{ flex: '1 1 200px', px: 1, fontWeight: 500 }}
        >
          {typeof error === 'object' &&
            errorCode !== 'stale_revision' &&
            t('editor.not_saved', { reason: String(error.message) })}
        </Typography>
        {record && canDelete && <DeleteButton />}
      </Stack>
    </Card>
  );
}

interface ConflictAlertProps {
  record: RaRecord;
  isVisible: boolean;
  onMerged: () => void;
}

function ConflictAlert({ record, isVisible, onMerged }: ConflictAlertProps) {
  const resource = useResourceName();
  const dataProvider = useDataProvider();
  const form = useFormContext();
  const [mergedRecord, setMergedRecord] = useState<RaRecord>();
  const merge = useMutation({
    mutationFn: () => dataProvider.getOne<RaRecord>(resource, { id: record.id }),
    onSuccess: ({ data: latest }) => {
      const values = mergeEdits(mergedRecord ?? record, form.getValues(), latest);
      // The revision is set as an edit, so that the form still counts as unsaved.
      form.reset({ ...values, revision: null });
      form.setValue('revision', latest.revision, { shouldDirty: true });
      onMerged();
      setMergedRecord(latest);
    },
  });

  if (!isVisible) {
    return (
      mergedRecord && (
        <Alert severity="info" sx={{ mb: 1.5 }}>
          {t('editor.merged')}
        </Alert>
      )
    );
  }
  return (
    <Alert severity="warning" sx={{ mb: 1.5 }}>
      <AlertTitle>{t('editor.conflict')}</AlertTitle>
      {merge.error?.message ?? t('editor.conflict_text')}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, mt: 1 }}>
        <Button
          variant="outlined"
          color="warning"
          size="small"
          loading={merge.isPending}
          onClick={() => merge.mutate()}
        >
          {t('editor.merge')}
        </Button>
        {/* rel="opener" gives the new tab a copy of the session. */}
        <Button color="warning" size="small" href={location.href} target="_blank" rel="opener">
          {t('editor.open_latest')}
        </Button>
      </Stack>
    </Alert>
  );
}

function DeleteButton() {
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
          text={t('editor.delete_text')}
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
