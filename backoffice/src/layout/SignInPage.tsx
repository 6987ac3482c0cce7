import { Box, Button, Stack, Typography } from '@mui/material';
import { useLogin } from 'react-admin';
import { Brand } from '../components/Brand';
import { Icon } from '../components/Icon';
import { t, toggleLanguage } from '../i18n';
import { BANNER_GRADIENT, colors } from '../theme';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const logIn = useLogin();
  return (
    <Box
      component="main"
      sx={{
        display: 'grid',
        minHeight: '100vh',
        gridTemplate: { xs: 'auto 1fr / 1fr', md: '1fr / 5fr 6fr' },
      }}
    >
      <Stack
        sx={{
          justifyContent: 'space-between',
          gap: 3,
          p: { xs: 3, md: 6 },
          color: colors.onDark,
          background: BANNER_GRADIENT,
        }}
      >
        <Brand logoHeight={46} />
        <Box sx={{ display: { xs: 'none', md: 'block' }, maxWidth: 420 }}>
          <Box sx={{ width: 48, height: 4, mb: 3, borderRadius: 1, bgcolor: colors.accent }} />
          <Typography sx={{ fontSize: 36, lineHeight: 1.2, fontWeight: 700 }}>
            {t('session.headline')}
          </Typography>
        </Box>
        <Stack direction="row" sx={{ gap: 1, color: colors.onDarkSecondary }}>
          <Icon name="lock-closed" size={16} />
          <Typography variant="caption">{t('session.audit_notice')}</Typography>
        </Stack>
      </Stack>
      <Stack sx={{ p: 3, bgcolor: 'background.paper' }}>
        <Button
          onClick={toggleLanguage}
          startIcon={<Icon name="language" />}
          sx={{ alignSelf: 'end' }}
        >
          {t('layout.other_language')}
        </Button>
        <Box sx={{ width: '100%', maxWidth: 380, m: 'auto', pb: 8 }}>
          <Typography variant="h1">{t('session.title')}</Typography>
          <Typography color="textSecondary" sx={{ mt: 1, mb: 3 }}>
            {t('session.hint')}
          </Typography>
          {/* The start page, since the previous page may belong to another account's role. */}
          <SignInForm onSubmit={credentials => logIn(credentials, '/')} />
          <Typography variant="body2" color="textSecondary" sx={{ mt: 3 }}>
            {t('session.forgotten')}
          </Typography>
        </Box>
      </Stack>
    </Box>
  );
}
