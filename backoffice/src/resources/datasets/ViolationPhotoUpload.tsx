import { Alert, Stack, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { normalizeIdentifier } from '../../../../src/utils/identifiers';
import { hasErrorCode } from '../../api/ApiError';
import { sendRequest } from '../../api/client';
import { IMAGE_TYPES, NO_TIMEOUT } from '../../api/files';
import { FileButton } from '../../components/FileButton';
import { Section } from '../../components/Page';
import { t } from '../../i18n';

export function ViolationPhotoUpload() {
  const [input, setInput] = useState('');
  const violationNumber = normalizeIdentifier(input);
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: (file: File) =>
      sendRequest({
        method: 'PUT',
        url: `/violations/${encodeURIComponent(violationNumber ?? '')}/photo`,
        headers: { 'Content-Type': file.type },
        data: file,
        timeout: NO_TIMEOUT,
      }),
  });
  return (
    <Section title={t('datasets.violation_photo')} hint={t('datasets.violation_photo_hint')}>
      <Stack sx={{ gap: 1.5 }}>
        <TextField
          label={t('datasets.violation_number')}
          autoComplete="off"
          value={input}
          disabled={isPending}
          error={violationNumber === null}
          helperText={violationNumber === null && t('datasets.use_latin')}
          onChange={event => {
            setInput(event.target.value);
            reset();
          }}
        />
        <FileButton
          accept={IMAGE_TYPES}
          disabled={!violationNumber}
          loading={isPending}
          onSelect={mutate}
        >
          {t('file.choose_photo')}
        </FileButton>
        {isSuccess && <Alert severity="success">{t('datasets.photo_saved')}</Alert>}
        {error && (
          <Alert severity="error">
            {hasErrorCode(error, 'not_found') ? t('datasets.unknown_violation') : error.message}
          </Alert>
        )}
      </Stack>
    </Section>
  );
}
