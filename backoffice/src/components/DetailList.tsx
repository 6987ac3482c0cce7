import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { PLAIN_TEXT_STYLE } from '../theme';

interface Detail {
  label: string;
  /** A detail without a value is left out. */
  value: ReactNode;
}

export function DetailList({ details, minWidth = 190 }: { details: Detail[]; minWidth?: number }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gap: 1.5,
        gridTemplateColumns: `repeat(auto-fill, minmax(${minWidth}px, 1fr))`,
        m: 0,
        '&:empty': { display: 'none' },
      }}
    >
      {details
        .filter(({ value }) => Boolean(value))
        .map(({ label, value }, index) => (
          <div key={index}>
            <Typography component="dt" variant="caption" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" sx={PLAIN_TEXT_STYLE}>
              {value}
            </Typography>
          </div>
        ))}
    </Box>
  );
}
