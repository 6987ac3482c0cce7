import { Box, Stack } from '@mui/material';
import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { toTone } from '../../../src/theme/colors';
import { colors } from '../theme';

export type IconName = keyof typeof glyphMap;

const codePoints: Record<string, number | undefined> = glyphMap;

/** Decorative. An unknown name gets the app's default icon. */
export function Icon({ name, size = 20 }: { name: IconName | (string & {}); size?: number }) {
  return (
    <span aria-hidden style={{ font: `${size}px/1 Ionicons`, flexShrink: 0 }}>
      {String.fromCodePoint(codePoints[name] ?? glyphMap.apps)}
    </span>
  );
}

interface IconBadgeProps {
  name?: IconName | (string & {});
  color?: string;
  size?: number;
}

export function IconBadge({ name = 'apps', color = 'primary', size = 36 }: IconBadgeProps) {
  const tone = toTone(color);
  return (
    <Box
      component="span"
      sx={{
        display: 'inline-grid',
        placeItems: 'center',
        flexShrink: 0,
        width: size,
        height: size,
        borderRadius: '50%',
        color: colors[tone],
        bgcolor: colors[`${tone}Tint`],
      }}
    >
      <Icon name={name} size={size / 2} />
    </Box>
  );
}

export function IconLabel({ label, ...badgeProps }: IconBadgeProps & { label: string }) {
  return (
    <Stack component="span" direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
      <IconBadge {...badgeProps} />
      {label}
    </Stack>
  );
}
