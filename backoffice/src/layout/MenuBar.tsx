import { Button, Drawer, Stack } from '@mui/material';
import { useState } from 'react';
import { Brand } from '../components/Brand';
import { Icon } from '../components/Icon';
import { t } from '../i18n';
import { BANNER_GRADIENT, colors } from '../theme';
import { Navigation } from './Navigation';

/** Replaces the side menu in a narrow window, and opens it as a drawer. */
export function MenuBar() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stack
      direction="row"
      sx={{
        alignItems: 'center',
        gap: 2,
        px: 2,
        py: 1.25,
        color: colors.onDark,
        background: BANNER_GRADIENT,
      }}
    >
      <Button
        color="inherit"
        startIcon={<Icon name="menu" />}
        onClick={() => setIsOpen(true)}
        sx={{ px: 1.5, '&.Mui-focusVisible': { outlineColor: colors.onDark } }}
      >
        {t('layout.menu')}
      </Button>
      <Brand logoHeight={30} />
      <Drawer open={isOpen} onClose={() => setIsOpen(false)}>
        <Navigation onNavigate={() => setIsOpen(false)} />
      </Drawer>
    </Stack>
  );
}
