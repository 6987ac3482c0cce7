import type { TFunction } from 'i18next';
import { formatErrorReply, type RequestError } from '../api/requestError';
import type { IconName } from './Icon';

const PRESENTATIONS = {
  offline: { icon: 'cloud-offline', key: 'offline' },
  unreachable: { icon: 'warning', key: 'unreachable' },
  timeout: { icon: 'time', key: 'timeout' },
  rate_limited: { icon: 'hourglass', key: 'rateLimited' },
  not_found: { icon: 'search', key: 'notFound' },
} as const;

export function describeRequestError(
  error: RequestError,
  t: TFunction,
): { icon: IconName; title: string; explanation: string } {
  if (error.kind === 'rejected') {
    const explanation = error.reply ? formatErrorReply(error.reply) : '';
    return { icon: 'alert-circle', title: t('common.rejectedTitle'), explanation };
  }
  // A query function can also throw a programming error, which has no `kind`.
  const { icon, key } = PRESENTATIONS[error.kind] ?? PRESENTATIONS.unreachable;
  return { icon, title: t(`common.${key}Title`), explanation: t(`common.${key}Hint`) };
}
