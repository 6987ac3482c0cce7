import { Button, Dialog, DialogContent, DialogContentText, DialogTitle } from '@mui/material';
import { LinkBase } from 'react-admin';
import { signIn } from '../api/authProvider';
import { useSession } from '../api/session';
import { t } from '../i18n';
import { BANNER_GRADIENT } from '../theme';
import { SignInForm } from './SignInForm';
import { SIGN_OUT_PATH } from './SignOutPage';

/** Hides the page without unmounting it, so that its input survives until the user signs in again. */
export function SessionExpiredDialog() {
  const { account, isExpired } = useSession();

  return (
    <Dialog
      open={isExpired}
      maxWidth="xs"
      slotProps={{ backdrop: { sx: { background: BANNER_GRADIENT } } }}
    >
      <DialogTitle>{t('session.expired')}</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 3 }}>{t('session.expired_text')}</DialogContentText>
        <SignInForm email={account?.email} onSubmit={signIn} />
        <Button fullWidth component={LinkBase} to={SIGN_OUT_PATH} sx={{ mt: 1 }}>
          {t('session.sign_out')}
        </Button>
      </DialogContent>
    </Dialog>
  );
}
