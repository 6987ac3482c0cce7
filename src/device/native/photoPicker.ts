import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PhotoPicker, PickedPhoto } from '../types';
import { deleteFile } from './files';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const toPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
const getFileName = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

function toPickedPhotos(assets: Asset[]): PickedPhoto[] {
  return assets.flatMap(({ uri, fileSize = 0 }) => (uri ? [{ uri, sizeBytes: fileSize }] : []));
}

/** A copy that cannot be deleted stays in the purgeable cache; that must not fail the caller. */
async function deleteCopies(paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(deleteFile));
}

export function createPhotoPicker(): PhotoPicker {
  const fileNamesInUse = new Set<string>();

  /** On Android the library makes further copies of each photo and does not report their paths. */
  async function deleteUnreportedCopies() {
    const { CacheDir } = BlobUtil.fs.dirs;
    const fileNames = await BlobUtil.fs.ls(CacheDir).catch(() => []);
    await deleteCopies(
      fileNames
        .filter(name => name.startsWith(ANDROID_COPY_PREFIX) && !fileNamesInUse.has(name))
        .map(name => `${CacheDir}/${name}`),
    );
  }

  return {
    async pickPhotos(maxCount) {
      const {
        didCancel,
        errorCode,
        assets = [],
      } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'compatible',
      });
      // Android's fallback document picker ignores `selectionLimit`.
      const photos = toPickedPhotos(assets).slice(0, maxCount);
      photos.forEach(({ uri }) => fileNamesInUse.add(getFileName(uri)));
      await deleteUnreportedCopies();

      if (photos.length > 0) {
        return { outcome: 'picked', photos };
      }
      if (didCancel) {
        return { outcome: 'cancelled' };
      }
      return { outcome: errorCode === 'permission' ? 'denied' : 'failed' };
    },
    async discardPhotos(photos) {
      photos.forEach(({ uri }) => fileNamesInUse.delete(getFileName(uri)));
      await deleteCopies(photos.map(({ uri }) => toPath(uri)));
    },
  };
}
