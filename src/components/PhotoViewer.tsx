import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StatusBar, View } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../hooks/useRuntime';
import { createStyles, GUTTER, spacing, useTheme } from '../theme';
import { resolveFileUrl } from '../utils/links';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type ImageSize = { width: number; height: number } | 'loading' | 'failed';

/** The zoom viewer has no error state, so the image is measured here first. */
function useImageSize(uri: string): ImageSize {
  const [size, setSize] = useState<ImageSize>('loading');
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize('failed'),
    );
  }, [uri]);
  return size;
}

interface PhotoViewerProps {
  /** Absolute, or relative to the API address. */
  url: string;
  label: string;
  onClose: () => void;
}

/** A full-screen photo with pinch and double-tap zoom. Open while it is mounted. */
export function PhotoViewer({ url, label, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const uri = resolveFileUrl(useRuntime().config.apiUrl, url);
  const size = useImageSize(uri);
  return (
    <AppModal label={label} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.viewer} onAccessibilityEscape={onClose}>
        {size === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onDark} />
        )}
        {size === 'failed' && (
          <View style={styles.failure}>
            <Icon name="image" size={48} color="onDarkSecondary" />
            <AppText color="onDark">{t('common.photoUnavailable')}</AppText>
          </View>
        )}
        {typeof size === 'object' && (
          <ImageViewer
            key={uri}
            imageUrls={[{ url: uri, ...size, props: { accessibilityLabel: label } }]}
            saveToLocalByLongPress={false}
            enableSwipeDown
            onSwipeDown={onClose}
            renderIndicator={() => <View />}
          />
        )}
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onDark"
          background="scrim"
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.sm }]}
        />
      </View>
    </AppModal>
  );
}

const useStyles = createStyles(colors => ({
  viewer: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoBackground },
  failure: { alignItems: 'center', gap: spacing.md },
  close: {
    position: 'absolute',
    right: GUTTER,
    zIndex: 100,
    borderWidth: 1,
    borderColor: colors.onDarkTint,
  },
}));
