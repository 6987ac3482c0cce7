import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schemas } from '../../../../src/api/types';
import { hasErrorCode } from '../../api/ApiError';
import { importDataset, type ImportOptions } from '../../api/imports';
import { DetailList } from '../../components/DetailList';
import { t } from '../../i18n';
import { ImportOptionInputs } from './ImportOptionInputs';
import { ImportCounts, ImportFailure, ImportProgress } from './importOutcomes';

interface ImportDialogProps {
  dataset: Schemas['Dataset'];
  onClose: () => void;
}

export function ImportDialog({ dataset, onClose }: ImportDialogProps) {
  const queryClient = useQueryClient();
  const [options, setOptions] = useState<ImportOptions>({ mode: 'add', encoding: 'unicode' });
  const [percent, setPercent] = useState(0);
  const {
    mutate,
    reset,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: ({ force }: { force: boolean }) =>
      importDataset(dataset.name, options, { force, onProgress: setPercent }),
    onMutate: () => setPercent(0),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['datasets'] }),
  });
  const needsForce = hasErrorCode(error, 'too_many_removals');

  // A refusal belongs to the options that caused it, so another file is never forced unseen.
  function changeOptions(changes: Partial<ImportOptions>) {
    setOptions({ ...options, ...changes });
    reset();
  }

  return (
    <Dialog open fullWidth maxWidth="md" onClose={isPending ? undefined : onClose}>
      <DialogTitle>{t('datasets.import_title', { title: dataset.title })}</DialogTitle>
      <DialogContent>
        {result ? (
          <ImportCounts result={result} />
        ) : (
          <Stack sx={{ gap: 2 }} inert={isPending}>
            <DetailList
              minWidth={260}
              details={[
                { label: t('datasets.columns'), value: dataset.columns.join(', ') },
                {
                  label: t('datasets.optional_columns'),
                  value: dataset.optional_columns.join(', '),
                },
              ]}
            />
            <ImportOptionInputs options={options} onChange={changeOptions} />
          </Stack>
        )}
        {isPending && <ImportProgress percent={percent} />}
        {error && <ImportFailure error={error} />}
      </DialogContent>
      <DialogActions>
        <Button variant={result ? 'contained' : 'text'} disabled={isPending} onClick={onClose}>
          {t('action.close')}
        </Button>
        {!result && (
          <Button
            variant="contained"
            color={needsForce ? 'error' : 'primary'}
            disabled={!options.file}
            loading={isPending}
            onClick={() => mutate({ force: needsForce })}
          >
            {t(needsForce ? 'datasets.force' : 'datasets.start')}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
