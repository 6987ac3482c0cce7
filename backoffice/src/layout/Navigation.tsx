import { Box, Button, Stack, Typography } from '@mui/material';
import { LinkBase, useLocation } from 'react-admin';
import { canAccessResource } from '../api/access';
import { useSession } from '../api/session';
import { Brand } from '../components/Brand';
import { Icon } from '../components/Icon';
import { t, toggleLanguage } from '../i18n';
import { MENU_SECTIONS } from '../resources';
import { BANNER_GRADIENT, colors } from '../theme';
import { SIGN_OUT_PATH } from './SignOutPage';

const ITEM_STYLE = {
  justifyContent: 'start',
  gap: 1.5,
  minHeight: 36,
  px: 1.5,
  color: colors.onDarkSecondary,
  '&:hover': { bgcolor: colors.onDarkTint },
  '&.Mui-focusVisible': { outlineColor: colors.onDark },
  '&[aria-current]': { color: colors.onAccent, bgcolor: colors.accent },
};

export function Navigation({ onNavigate }: { onNavigate?: () => void }) {
  const { account, roles } = useSession();

  const currentResource = useLocation().pathname.split('/')[1];
  const sections = MENU_SECTIONS.map(section => ({
    ...section,
    resources: section.resources.filter(({ name }) => canAccessResource(roles, name)),
  })).filter(section => section.resources.length > 0);

  return (
    <Stack
      sx={{
        width: 240,
        height: '100vh',
        gap: 2,
        p: 1.5,
        overflowY: 'auto',
        color: colors.onDark,
        background: BANNER_GRADIENT,
      }}
    >
      <Box sx={{ p: 1.5, pb: 0.5 }}>
        <Brand />
      </Box>
      <Stack component="nav" sx={{ flex: 1, gap: 1.5 }}>
        {sections.map(({ title, resources }) => (
          <Stack key={title}>
            <Typography
              sx={{
                px: 1.5,
                py: 0.5,
                fontSize: 11,
                fontWeight: 700,
                letterSpacing: 1,
                textTransform: 'uppercase',
                opacity: 0.65,
              }}
            >
              {title}
            </Typography>
            {resources.map(({ name, icon }) => (
              <Button
                key={name}
                component={LinkBase}
                to={`/${name}`}
                onClick={onNavigate}
                aria-current={name === currentResource ? 'page' : undefined}
                sx={ITEM_STYLE}
              >
                <Icon name={icon} size={18} />
                {t(`${name}.title`)}
              </Button>
            ))}
          </Stack>
        ))}
      </Stack>
      <Stack sx={{ pt: 1.5, borderTop: 1, borderColor: colors.onDarkTint }}>
        <Typography variant="caption" sx={{ px: 1.5, pb: 0.5, overflowWrap: 'anywhere' }}>
          {account?.email}
        </Typography>
        <Button onClick={toggleLanguage} sx={ITEM_STYLE}>
          <Icon name="language" size={18} />
          {t('layout.other_language')}
        </Button>
        <Button component={LinkBase} to={SIGN_OUT_PATH} sx={ITEM_STYLE}>
          <Icon name="log-out-outline" size={18} />
          {t('session.sign_out')}
        </Button>
      </Stack>
    </Stack>
  );
}
