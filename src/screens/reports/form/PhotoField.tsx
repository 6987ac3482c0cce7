import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../hooks/useRuntime';
import { useIsLargeText } from '../../../hooks/useTextWidth';
import { importPhotos, type PhotoError } from '../../../reports/importPhotos';
import { MAX_PHOTO_COUNT, MAX_PHOTO_MEGABYTES } from '../../../reports/reportLimits';
import { createStyles, radius, spacing, useTheme } from '../../../theme';
import { PhotoRow, ReportPhoto } from '../ReportPhoto';
import type { ReportFieldsProps } from './fieldProps';
import { useAsyncField } from './useAsyncField';

const MESSAGE_VALUES = { maxCount: MAX_PHOTO_COUNT, maxMegabytes: MAX_PHOTO_MEGABYTES };

function AddPhotoTile({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={t('reportForm.addPhoto')}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.addTile}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={isLargeText ? 'add' : 'image-outline'} size={26} color="primary" />
      )}
      {!isLargeText && (
        <AppText variant="tile" color="primary" align="center">
          {t('reportForm.addPhotoShort')}
        </AppText>
      )}
    </Touchable>
  );
}

export function PhotoField({ form }: ReportFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const field = useAsyncField(form, 'photos', t('reportForm.photosPending'));
  const [error, setError] = useState<PhotoError>();
  const photos = field.value;

  function addPhotos() {
    setError(undefined);
    void field.runTask(
      () => importPhotos(device, photos.length),
      result => {
        setError(result.error);
        // A photo may have been removed while the new ones were being resized.
        field.setValue([...form.getValues('photos'), ...result.fileNames]);
      },
    );
  }

  function removePhoto(fileName: string) {
    setError(undefined);
    field.setValue(photos.filter(other => other !== fileName));
  }

  const photoCells = photos.map((fileName, index) => (
    <Fragment key={fileName}>
      <ReportPhoto fileName={fileName} number={index + 1} />
      <Touchable
        label={t('reportForm.removePhoto', { number: index + 1 })}
        onPress={() => removePhoto(fileName)}
        style={styles.remove}
      >
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color="onDark" />
        </View>
      </Touchable>
    </Fragment>
  ));

  return (
    <FieldFrame
      ref={field.frameRef}
      hint={t('reportForm.photoHint')}
      errorMessage={field.errorMessage}
    >
      <View style={styles.heading}>
        <AppText variant="label">{t('reportForm.photos')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('reportForm.photoCount', { attached: photos.length, max: MAX_PHOTO_COUNT })}
        </AppText>
      </View>
      <PhotoRow
        cells={[...photoCells, <AddPhotoTile isBusy={field.isPending} onPress={addPhotos} />]}
      />
      {photos.length === MAX_PHOTO_COUNT && (
        <Button isCompact variant="plain" label={t('reportForm.addPhoto')} onPress={addPhotos} />
      )}
      {error && (
        <Notice
          isAlert
          tone="warning"
          icon="images"
          text={t(`reportForm.photo_${error}`, MESSAGE_VALUES)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.input,
  },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: spacing.xs },
  removeMark: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
