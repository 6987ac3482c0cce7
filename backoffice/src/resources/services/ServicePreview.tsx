import { Box, Stack, Typography } from '@mui/material';
import type { LocalizedText, Schemas } from '../../../../src/api/types';
import { Icon, IconBadge } from '../../components/Icon';
import { useFormValue } from '../../forms/inputs';
import { localizeText, t } from '../../i18n';

const LAYOUT_STYLES = {
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { width: 160, mx: 'auto' },
  tile: { width: 116, mx: 'auto', alignItems: 'center', textAlign: 'center' },
} as const;

/** Approximates the service's entry on the app's Home screen. */
export function ServicePreview() {
  const layout = useFormValue<Schemas['ServiceLayout']>('layout') ?? 'row';
  const title = localizeText(useFormValue<LocalizedText>('title')) || t('services.create');
  const description = localizeText(useFormValue<LocalizedText>('description'));
  const icon = useFormValue<string>('icon');
  const color = useFormValue<string>('color');
  return (
    <Box
      role="img"
      aria-label={t('services.preview')}
      sx={{ mb: 3, p: 1.5, borderRadius: 1.5, bgcolor: 'background.default' }}
    >
      <Stack
        sx={{
          gap: 1.25,
          p: 1.5,
          borderRadius: 2,
          bgcolor: 'background.paper',
          ...LAYOUT_STYLES[layout],
        }}
      >
        <IconBadge name={icon} color={color} size={layout === 'tile' ? 52 : 40} />
        <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
          <Typography
            sx={{ fontSize: layout === 'tile' ? 13 : 15, fontWeight: 500, lineHeight: 1.3 }}
          >
            {title}
          </Typography>
          {layout !== 'tile' && (
            <Typography variant="caption" component="p" color="textSecondary">
              {description}
            </Typography>
          )}
        </Box>
        {layout === 'row' && <Icon name="chevron-forward" size={16} />}
      </Stack>
    </Box>
  );
}
