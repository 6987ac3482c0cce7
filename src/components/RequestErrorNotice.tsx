import { useTranslation } from 'react-i18next';
import type { RequestError } from '../api/requestError';
import { describeRequestError } from './describeRequestError';
import { Notice } from './Notice';

interface RequestErrorNoticeProps {
  error: RequestError;
  onRetry?: () => void;
}

/** Reports a failed request beside content that stays on screen, such as a form or loaded rows. */
export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps) {
  const { t } = useTranslation();
  const { icon, title, explanation } = describeRequestError(error, t);
  return (
    <Notice
      isAlert
      tone={error.kind === 'rate_limited' ? 'warning' : 'danger'}
      icon={icon}
      title={title}
      text={explanation}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
