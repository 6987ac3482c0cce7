import { Box, useMediaQuery } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect, type ReactNode } from 'react';
import { useLocation } from 'react-admin';
import { INBOXES } from '../api/access';
import { refreshAccount } from '../api/authProvider';
import { useSession } from '../api/session';
import { MenuBar } from './MenuBar';
import { Navigation } from './Navigation';
import { SessionExpiredDialog } from './SessionExpiredDialog';
import { UnstaffedInboxWarning } from './UnstaffedInboxWarning';

export function Layout({ children }: { children: ReactNode }) {
  const { account, roles } = useSession();
  const isWide = useMediaQuery(theme => theme.breakpoints.up('lg'), { noSsr: true });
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
    <Box
      sx={{
        display: isWide ? 'flex' : 'block',
        alignItems: 'start',
        '@media print': { display: 'block' },
      }}
    >
      <Box
        component="header"
        sx={{ position: isWide ? 'sticky' : 'static', top: 0, displayPrint: 'none' }}
      >
        {isWide ? <Navigation /> : <MenuBar />}
      </Box>
      <Box
        component="main"
        sx={{
          flex: 1,
          minWidth: 0,
          maxWidth: 1320,
          mx: 'auto',
          p: { xs: 2, sm: 3, lg: 4 },
          '@media print': { p: 0 },
        }}
      >
        {roles.includes('admin') &&
          INBOXES.map(inbox => <UnstaffedInboxWarning key={inbox} inbox={inbox} />)}
        {children}
      </Box>
      <SessionExpiredDialog />
    </Box>
  );
}
