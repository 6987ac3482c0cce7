import { Button, Card, Stack, Typography } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LinkBase, useRecordContext } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { useResourceName } from '../components/Page';
import { t } from '../i18n';
import { colors } from '../theme';
import { ConflictAlert } from './ConflictAlert';
import { DeleteButton } from './DeleteButton';
import { UPLOAD_MUTATION_KEY } from './fileInputs';

interface EditorFooterProps {
  canDelete: boolean;
  deleteText?: string;
  /** Called after a merge has replaced the form's values. */
  onMerged: () => void;
}

export function EditorFooter({ canDelete, deleteText, onMerged }: EditorFooterProps) {
  const resource = useResourceName();
  const record = useRecordContext();
  const { errors, isSubmitting, submitCount } = useFormState();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const [errorCode, error] = Object.entries(errors.root ?? {})[0] ?? [];
  const isConflict = errorCode === 'stale_revision';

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
      {record && <ConflictAlert onMerged={onMerged} record={record} isVisible={isConflict} />}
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
            !isConflict &&
            t('editor.not_saved', { reason: String(error.message) })}
        </Typography>
        {record && canDelete && <DeleteButton text={deleteText} />}
      </Stack>
    </Card>
  );
}
