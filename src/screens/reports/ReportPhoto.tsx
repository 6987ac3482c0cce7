import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../hooks/useRuntime';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { MAX_PHOTO_COUNT } from '../../reports/reportLimits';
import { createStyles, radius, spacing } from '../../theme';

/** Undefined while it is being read, and null when the file is missing. */
function usePhotoUri(fileName: string): string | null | undefined {
  const { photoStorage } = useDevice();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    photoStorage
      .hasPhoto(fileName)
      .then(exists => (exists ? photoStorage.getPhotoUri(fileName) : null))
      .then(setUri, () => setUri(null));
  }, [photoStorage, fileName]);
  return uri;
}

/** A thumbnail that fills its cell of `PhotoRow`, and opens the photo. */
export function ReportPhoto({ fileName, number }: { fileName: string; number: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(fileName);
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('reportForm.photo', { number });
  if (uri === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}: ${t('reportForm.photoMissing')}`}
        style={styles.thumbnail}
      >
        <Icon name="alert-circle" color="danger" />
        {!isLargeText && <AppText variant="tile">{t('reportForm.photoMissing')}</AppText>}
      </View>
    );
  }
  return (
    <>
      <Touchable label={label} onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        {!!uri && <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {isOpen && !!uri && <PhotoViewer url={uri} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** One square cell for each photo that a report may have. */
export function PhotoRow({ cells }: { cells: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {cells[index]}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, aspectRatio: 1 },
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.divider,
  },
}));
