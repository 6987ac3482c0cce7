import {
  Alert,
  AlertTitle,
  Box,
  LinearProgress,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import type { Schemas } from '../../../../src/api/types';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { DetailList } from '../../components/DetailList';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';

const COUNT_NAMES = [
  'row_count',
  'added_count',
  'updated_count',
  'unchanged_count',
  'removed_count',
] as const;
const ERROR_COLUMNS = ['line', 'column', 'value', 'message'] as const;

export function ImportProgress({ percent }: { percent: number }) {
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

export function ImportCounts({ result }: { result: Schemas['ImportResult'] }) {
  return (
    <Stack sx={{ gap: 2 }}>
      <Alert severity="success">{t('datasets.imported')}</Alert>
      <DetailList
        minWidth={130}
        details={COUNT_NAMES.map(name => ({
          label: t(`datasets.${name}`),
          value: formatCount(result[name]),
        }))}
      />
    </Stack>
  );
}

export function ImportFailure({ error }: { error: Error }) {
  const lineErrors = error instanceof ApiError ? error.lineErrors : [];
  return (
    <>
      <Alert severity="error" sx={{ mt: 2 }}>
        {/* Without a reply, the server may have committed the import. */}
        <AlertTitle>
          {t(hasErrorCode(error, 'unreachable') ? 'datasets.unconfirmed' : 'datasets.refused')}
        </AlertTitle>
        {/* The server's message repeats the first line error. */}
        {lineErrors.length > 0 ? t('datasets.correct_errors') : error.message}
      </Alert>
      {lineErrors.length > 0 && (
        <Table size="small">
          <TableHead>
            <TableRow>
              {ERROR_COLUMNS.map(name => (
                <TableCell key={name}>{t(`datasets.error_${name}`)}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {lineErrors.map((lineError, index) => (
              <TableRow key={index}>
                {ERROR_COLUMNS.map(name => (
                  <TableCell key={name} sx={{ maxWidth: 240, overflowWrap: 'break-word' }}>
                    {lineError[name]}
                  </TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      )}
    </>
  );
}
