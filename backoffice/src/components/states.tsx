import { Button, Skeleton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { LinkBase } from 'react-admin';
import type { Tone } from '../../../src/theme/colors';
import { hasErrorCode } from '../api/ApiError';
import { t } from '../i18n';
import { IconBadge, type IconName } from './Icon';

const SKELETON_WIDTHS = ['40%', '90%', '75%', '85%', '60%', '80%'];

interface OutcomeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: ReactNode;
}

/** The one layout of empty, error and not-found states. */
export function Outcome({ icon, tone = 'neutral', title, text, action }: OutcomeProps) {
  return (
    <Stack role="status" sx={{ alignItems: 'center', gap: 1, px: 3, py: 9, textAlign: 'center' }}>
      <IconBadge name={icon} color={tone} size={64} />
      <Typography variant="h2" sx={{ mt: 1 }}>
        {title}
      </Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 440, mb: 1, textWrap: 'balance' }}>
        {text}
      </Typography>
      {action}
    </Stack>
  );
}

export function LoadingState() {
  return (
    <Stack role="progressbar" aria-label={t('state.loading')} sx={{ gap: 2, p: 3 }}>
      {SKELETON_WIDTHS.map(width => (
        <Skeleton key={width} variant="rounded" width={width} height={28} />
      ))}
    </Stack>
  );
}

function StartPageButton() {
  return (
    <Button variant="outlined" component={LinkBase} to="/">
      {t('action.go_to_start')}
    </Button>
  );
}

export function NotFoundState() {
  return (
    <Outcome
      icon="search"
      title={t('state.not_found')}
      text={t('state.not_found_text')}
      action={<StartPageButton />}
    />
  );
}

export function AccessDeniedState() {
  return (
    <Outcome
      icon="lock-closed"
      title={t('state.denied')}
      text={t('state.denied_text')}
      action={<StartPageButton />}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  if (hasErrorCode(error, 'not_found')) {
    return <NotFoundState />;
  }
  return (
    <Outcome
      icon="cloud-offline"
      tone="danger"
      title={t('state.load_failed')}
      text={error.message}
      action={
        <Button variant="contained" onClick={() => void onRetry()}>
          {t('action.retry')}
        </Button>
      }
    />
  );
}

export function CrashState() {
  return <ErrorState error={new Error(t('error.crash'))} onRetry={() => location.reload()} />;
}
