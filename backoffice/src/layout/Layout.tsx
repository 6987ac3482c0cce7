import { Box, Button, Drawer, useMediaQuery } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useLocation } from 'react-admin';
import { INBOXES } from '../api/access';
import { refreshAccount } from '../api/authProvider';
import { useSession } from '../api/session';
import { Icon } from '../components/Icon';
import { t } from '../i18n';
import { Navigation } from './Navigation';
import { SessionExpiredDialog } from './SessionExpiredDialog';
import { UnstaffedInboxWarning } from './UnstaffedInboxWarning';

export function Layout({ children }: { children: ReactNode }) {
  const { account, roles } = useSession();
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), { noSsr: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useQuery({
    queryKey: ['accounts', 'current'],
    queryFn: refreshAccount,
    enabled: Boolean(account),
  });

  const { pathname } = useLocation();
  useLayoutEffect(() => {
    scrollTo(0, 0);
  }, [pathname]);

  return (
    <Box sx={{ display: 'flex', alignItems: 'start', '@media print': { display: 'block' } }}>
      {isWide ? (
        <Box component="header" sx={{ position: 'sticky', top: 0, displayPrint: 'none' }}>
          <Navigation />
        </Box>
      ) : (
        <Drawer open={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
          <Navigation onNavigate={() => setIsMenuOpen(false)} />
        </Drawer>
      )}
      <Box
        component="main"
        sx={{
          flex: 1,
          minWidth: 0,
          maxWidth: 1320,
          mx: 'auto',
          p: { xs: 2, md: 4 },
          '@media print': { p: 0 },
        }}
      >
        {!isWide && (
          <Button
            startIcon={<Icon name="menu" />}
            onClick={() => setIsMenuOpen(true)}
            sx={{ mb: 1, displayPrint: 'none' }}
          >
            {t('layout.menu')}
          </Button>
        )}
        {roles.includes('admin') &&
          INBOXES.map(inbox => <UnstaffedInboxWarning key={inbox} inbox={inbox} />)}
        {children}
      </Box>
      <SessionExpiredDialog />
    </Box>
  );
}
