import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { PhotoViewer } from '../../components/PhotoViewer';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { useViolationPhoto } from '../../hooks/useViolationPhoto';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';

export function ViolationPhoto({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dataUri, isError, retry } = useViolationPhoto(url);
  const [isZoomed, setIsZoomed] = useState(false);
  if (isError) {
    const action = { label: t('common.retry'), onPress: retry };
    return (
      <Notice tone="warning" icon="image" text={t('common.photoUnavailable')} action={action} />
    );
  }
  if (!dataUri) {
    return <RemoteImage url={null} label={t('common.loading')} style={styles.photo} />;
  }
  const label = t('checks.violationPhoto');
  return (
    <>
      <Touchable label={t('checks.zoomPhoto')} onPress={() => setIsZoomed(true)}>
        <RemoteImage url={dataUri} style={styles.photo} />
        <View style={styles.zoomMark}>
          <Icon name="expand" color="onDark" />
        </View>
      </Touchable>
      {isZoomed && <PhotoViewer url={dataUri} label={label} onClose={() => setIsZoomed(false)} />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  photo: { aspectRatio: 1.63, borderRadius: radius.card },
  zoomMark: {
    position: 'absolute',
    right: spacing.sm + 2,
    bottom: spacing.sm + 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
