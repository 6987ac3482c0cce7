import { Button, Stack, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../../../src/api/types';
import { countCharacters } from '../../../../src/utils/text';
import { sendRequest } from '../../api/client';
import { Icon } from '../../components/Icon';
import { t } from '../../i18n';
import { buildReportUrl, useReportUpdater } from './useReport';

const MAX_TEXT_LENGTH = 2000;

interface ComposerProps {
  reference: string;
  thread: 'messages' | 'notes';
}

/** Adds a message or a note. The draft lives in the page's form, which warns before it is lost. */
export function Composer({ reference, thread }: ComposerProps) {
  const { field } = useController<Record<string, string>>({ name: thread });
  const updateReport = useReportUpdater(reference);
  const lastAttempt = useRef<Schemas['StaffTextInput']>(null);
  const isMessage = thread === 'messages';
  const characterCount = countCharacters(field.value);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (text: string) => {
      // A retry of the same text keeps its id, so that the server stores it once.
      if (lastAttempt.current?.text !== text) {
        lastAttempt.current = { id: createUuid(), text };
      }
      return sendRequest<{ id: string }>({
        method: 'POST',
        url: `${buildReportUrl(reference)}/${thread}`,
        data: lastAttempt.current,
      });
    },
    onSuccess: entry => {
      lastAttempt.current = null;
      field.onChange('');
      updateReport(report => ({
        [thread]: [...report[thread].filter(({ id }) => id !== entry.id), entry],
        awaiting_reply: report.awaiting_reply && !isMessage,
      }));
    },
  });

  return (
    <Stack sx={{ '& .MuiFormHelperText-root': { mb: 0.5 }, displayPrint: 'none' }}>
      <TextField
        multiline
        minRows={2}
        label={t(isMessage ? 'reports.message' : 'reports.note')}
        value={field.value}
        onChange={field.onChange}
        slotProps={{ htmlInput: { readOnly: isPending } }}
        error={Boolean(error) || characterCount > MAX_TEXT_LENGTH}
        helperText={
          error ? (
            <span role="alert">{t('reports.not_sent', { reason: error.message })}</span>
          ) : (
            `${characterCount} / ${MAX_TEXT_LENGTH}`
          )
        }
      />
      <Button
        variant={isMessage ? 'contained' : 'outlined'}
        color={isMessage ? 'primary' : 'warning'}
        startIcon={<Icon name={isMessage ? 'send' : 'lock-closed'} size={16} />}
        loading={isPending}
        disabled={characterCount === 0 || characterCount > MAX_TEXT_LENGTH}
        onClick={() => mutate(field.value)}
        sx={{ alignSelf: 'end' }}
      >
        {t(isMessage ? 'reports.send_message' : 'reports.save_note')}
      </Button>
    </Stack>
  );
}
