import { Alert, AlertTitle, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDataProvider, type RaRecord } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { useResourceName } from '../components/Page';
import { t } from '../i18n';
import { mergeEdits } from './mergeEdits';

interface ConflictAlertProps {
  record: RaRecord;
  isVisible: boolean;
  onMerged: () => void;
}

/** Offers to merge the form with the revision that a colleague saved meanwhile. */
export function ConflictAlert({ record, isVisible, onMerged }: ConflictAlertProps) {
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
