import { Alert, Button } from '@mui/material';
import { LinkBase, useGetList } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { localizeText, t } from '../i18n';
import { ROLE_LABELS } from '../i18n/enumLabels';

export function UnstaffedInboxWarning({ inbox }: { inbox: Schemas['Inbox'] }) {
  const { total } = useGetList('accounts', {
    filter: { role: inbox, disabled: false },
    pagination: { page: 1, perPage: 1 },
  });
  return (
    total === 0 && (
      <Alert
        severity="warning"
        sx={{ mb: 2, alignItems: 'center', displayPrint: 'none' }}
        action={
          <Button component={LinkBase} to="/accounts" color="inherit" size="small">
            {t('accounts.assign_role')}
          </Button>
        }
      >
        {t('accounts.unstaffed_inbox', { role: localizeText(ROLE_LABELS[inbox]) })}
      </Alert>
    )
  );
}
