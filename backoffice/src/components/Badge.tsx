import { Chip } from '@mui/material';
import type { Tone } from '../../../src/theme/colors';
import { colors } from '../theme';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={{ borderRadius: 1, fontWeight: 500, color: colors[tone], bgcolor: colors[`${tone}Tint`] }}
    />
  );
}
