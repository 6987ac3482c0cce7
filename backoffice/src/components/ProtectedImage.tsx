import { Box, Button, ButtonBase, Dialog, DialogActions, Skeleton } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchFileAsDataUrl } from '../api/files';
import { t } from '../i18n';
import { Icon } from './Icon';

interface ProtectedImageProps {
  url: string;
  alt: string;
  height: number;
}

/** An image that needs the token, and enlarges on click. It is fetched once: reading a report's photo is audited. */
export function ProtectedImage({ url, alt, height }: ProtectedImageProps) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['file', url],
    queryFn: () => fetchFileAsDataUrl(url),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (isFetching) {
    return <Skeleton variant="rounded" height={height} />;
  }
  if (!data) {
    return (
      <Button
        fullWidth
        onClick={() => void refetch()}
        sx={{
          height,
          flexDirection: 'column',
          gap: 1,
          whiteSpace: 'normal',
          bgcolor: 'background.default',
        }}
      >
        <Icon name="image-outline" size={28} />
        {t('file.image_failed')}
      </Button>
    );
  }
  return (
    <>
      <ButtonBase
        onClick={() => setIsEnlarged(true)}
        sx={{
          width: '100%',
          borderRadius: 1,
          overflow: 'hidden',
          cursor: 'zoom-in',
          bgcolor: 'background.default',
          breakInside: 'avoid',
        }}
      >
        <Box
          component="img"
          src={data}
          alt={alt}
          sx={{ width: '100%', height, objectFit: 'contain' }}
        />
      </ButtonBase>
      <Dialog
        open={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        maxWidth="xl"
        slotProps={{ paper: { 'aria-label': alt } }}
      >
        <Box
          component="img"
          src={data}
          alt={alt}
          sx={{ minHeight: 0, mb: 1, objectFit: 'contain' }}
        />
        <DialogActions>
          <Button href={data} download={`${alt}.jpg`}>
            {t('action.download')}
          </Button>
          <Button variant="contained" onClick={() => setIsEnlarged(false)}>
            {t('action.close')}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
