import {
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  LinearProgress,
  MenuItem,
  Radio,
  RadioGroup,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schemas } from '../../../../src/api/types';
import { hasErrorCode } from '../../api/ApiError';
import { sendRequest } from '../../api/client';
import { NO_TIMEOUT } from '../../api/files';
import { DetailList } from '../../components/DetailList';
import { FileButton } from '../../components/FileButton';
import { t } from '../../i18n';
import { ImportCounts, ImportFailure } from './importOutcomes';

const UNICODE = 'unicode';
const ENCODINGS = [UNICODE, 'windows-1250', 'windows-1251'] as const;
const MODES = ['add', 'replace'] as const;

interface ImportOptions {
  file?: File;
  mode: string;
  encoding: string;
}

export function ImportDialog({
  dataset,
  onClose,
}: {
  dataset: Schemas['Dataset'];
  onClose: () => void;
}) {
  const queryClient = useQueryClient();
  const [options, setOptions] = useState<ImportOptions>({ mode: 'add', encoding: UNICODE });
  const [percent, setPercent] = useState(0);
  const {
    mutate,
    reset,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: ({ force }: { force: boolean }) =>
      sendRequest<Schemas['ImportResult']>({
        method: 'POST',
        url: `/datasets/${dataset.name}/imports`,
        params: {
          replace: options.mode === 'replace',
          force,
          encoding: options.encoding === UNICODE ? undefined : options.encoding,
        },
        headers: { 'Content-Type': 'text/csv' },
        data: options.file,
        timeout: NO_TIMEOUT,
        onUploadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
      }),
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
            <Stack
              direction="row"
              sx={{
                flexWrap: 'wrap',
                alignItems: 'center',
                gap: 2,
                p: 2,
                borderRadius: 1.5,
                bgcolor: 'background.default',
              }}
            >
              <FileButton accept=".csv,.tsv,.txt" onSelect={file => changeOptions({ file })}>
                {t('datasets.choose_file')}
              </FileButton>
              <Typography sx={{ flex: 1, overflowWrap: 'anywhere' }}>
                {options.file?.name}
              </Typography>
              <TextField
                select
                label={t('datasets.encoding')}
                value={options.encoding}
                onChange={event => changeOptions({ encoding: event.target.value })}
                sx={{ width: 270 }}
              >
                {ENCODINGS.map(encoding => (
                  <MenuItem key={encoding} value={encoding}>
                    {t(`datasets.encoding_${encoding}`)}
                  </MenuItem>
                ))}
              </TextField>
            </Stack>
            <RadioGroup
              aria-label={t('datasets.mode')}
              value={options.mode}
              onChange={(_event, mode) => changeOptions({ mode })}
            >
              {MODES.map(mode => (
                <FormControlLabel
                  key={mode}
                  value={mode}
                  control={<Radio size="small" />}
                  label={t(`datasets.mode_${mode}`)}
                />
              ))}
            </RadioGroup>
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

function ImportProgress({ percent }: { percent: number }) {
  const isUploading = percent < 100;
  const label = isUploading ? t('datasets.uploading', { percent }) : t('datasets.processing');
  return (
    <Box sx={{ mt: 2 }}>
      <Typography variant="body2" sx={{ mb: 1 }}>
        {label}
      </Typography>
      <LinearProgress
        aria-label={label}
        variant={isUploading ? 'determinate' : 'indeterminate'}
        value={percent}
      />
    </Box>
  );
}
