import { Box, Stack, Typography, type SxProps } from '@mui/material';
import { Section } from '../../components/Page';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { colors, PLAIN_TEXT_STYLE } from '../../theme';
import { Composer } from './Composer';
import type { Report } from './useReport';

const THREAD_STYLE = { gap: 1, mb: 2.5, '&:empty': { display: 'none' }, '@media print': { mb: 0 } };
const CITIZEN_STYLE = { alignSelf: 'start', maxWidth: '85%', bgcolor: colors.background };
const POLICE_STYLE = { alignSelf: 'end', maxWidth: '85%', bgcolor: colors.primaryTint };

interface EntryProps {
  author: string;
  entry: { text: string; created_at: string };
  sx: SxProps;
}

function Entry({ author, entry, sx }: EntryProps) {
  return (
    <Box
      sx={sx}
      style={{
        borderRadius: 12,
        padding: '8px 14px',
        breakInside: 'avoid',
        printColorAdjust: 'exact',
      }}
    >
      <Typography variant="caption" color="textSecondary">
        <b>{author}</b> · {formatDateTime(entry.created_at)}
      </Typography>
      <Typography sx={PLAIN_TEXT_STYLE}>{entry.text}</Typography>
    </Box>
  );
}

export function MessageThread({ report }: { report: Report }) {
  return (
    <Section
      title={t('reports.messages')}
      hint={t('reports.messages_hint')}
      sx={report.messages.length === 0 ? { displayPrint: 'none' } : undefined}
    >
      <Stack sx={THREAD_STYLE}>
        {report.messages.map(message => (
          <Entry
            key={message.id}
            entry={message}
            author={message.author_email ?? t('reports.citizen')}
            sx={message.author === 'citizen' ? CITIZEN_STYLE : POLICE_STYLE}
          />
        ))}
      </Stack>
      <Composer reference={report.reference} thread="messages" />
    </Section>
  );
}

export function NoteThread({ report }: { report: Report }) {
  return (
    <Section
      title={t('reports.notes')}
      hint={t('reports.notes_hint')}
      sx={{
        bgcolor: colors.warningTint,
        borderColor: colors.accent,
        displayPrint: report.notes.length === 0 ? 'none' : 'block',
      }}
    >
      <Stack sx={THREAD_STYLE}>
        {report.notes.map(note => (
          <Entry
            key={note.id}
            entry={note}
            author={note.author_email}
            sx={{ bgcolor: 'background.paper' }}
          />
        ))}
      </Stack>
      <Composer reference={report.reference} thread="notes" />
    </Section>
  );
}
