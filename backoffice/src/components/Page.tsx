import { Box, Button, Card, Stack, Typography, type SxProps } from '@mui/material';
import { useId, type ReactNode } from 'react';
import { LinkBase, useResourceContext } from 'react-admin';
import type { ResourceName } from '../api/access';
import { t } from '../i18n';
import { Icon } from './Icon';

export function useResourceName(): ResourceName {
  return useResourceContext() as ResourceName;
}

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Adds a link back to the resource's list. */
  isDetail?: boolean;
}

export function PageHeader({ title, subtitle, actions, isDetail }: PageHeaderProps) {
  const resource = useResourceName();
  return (
    <Box sx={{ mb: 3 }}>
      {/* The tab names the resource only, so that the browser history holds no record's title. */}
      <title>{`${t(`${resource}.title`)} · Pozornik`}</title>
      {isDetail && (
        <Button
          component={LinkBase}
          to={`/${resource}`}
          size="small"
          startIcon={<Icon name="arrow-back" size={16} />}
          sx={{ mb: 0.5, displayPrint: 'none' }}
        >
          {t(`${resource}.title`)}
        </Button>
      )}
      <Stack direction="row" sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}>
        <Box sx={{ flex: '1 1 320px', minWidth: 0 }}>
          <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
            {title}
          </Typography>
          <Typography component="div" color="textSecondary" sx={{ mt: 0.5 }}>
            {subtitle}
          </Typography>
        </Box>
        <Stack direction="row" sx={{ gap: 1, displayPrint: 'none' }}>
          {actions}
        </Stack>
      </Stack>
    </Box>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
  sx?: SxProps;
}

export function Section({ title, hint, children, sx }: SectionProps) {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId} sx={sx}>
      <Box sx={{ p: 2.5, '@media print': { p: 2 } }}>
        <Box sx={{ mb: 2.5, breakAfter: 'avoid' }}>
          <Typography id={titleId} variant="h2">
            {title}
          </Typography>
          {hint && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
              {hint}
            </Typography>
          )}
        </Box>
        {children}
      </Box>
    </Card>
  );
}

/** A main column with a narrow one beside it, which moves below on small screens and on paper. */
export function Columns({ children, aside }: { children: ReactNode; aside?: ReactNode }) {
  const columnStyle = { '& > * + *': { mt: 2 }, minWidth: 0 };
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2,
        alignItems: 'start',
        gridTemplateColumns: { md: aside ? '1fr 300px' : '1fr' },
      }}
    >
      <Box sx={columnStyle}>{children}</Box>
      {aside && <Box sx={columnStyle}>{aside}</Box>}
    </Box>
  );
}

/** Equal columns that wrap when they would be narrower than `minWidth`. */
export function Row({ children, minWidth = 200 }: { children: ReactNode; minWidth?: number }) {
  return (
    <Box
      sx={{
        display: 'grid',
        columnGap: 2,
        alignItems: 'start',
        gridTemplateColumns: `repeat(auto-fit, minmax(min(${minWidth}px, 100%), 1fr))`,
      }}
    >
      {children}
    </Box>
  );
}
