import { Box, Stack, Typography } from '@mui/material';
import { t } from '../i18n';

export function Brand({ logoHeight = 34 }: { logoHeight?: number }) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" height={logoHeight} />
      <Box>
        <Typography sx={{ fontSize: logoHeight * 0.56, fontWeight: 700, lineHeight: 1.1 }}>
          Pozornik
        </Typography>
        <Typography variant="caption" component="p" sx={{ opacity: 0.8 }}>
          {t('layout.product')}
        </Typography>
      </Box>
    </Stack>
  );
}
