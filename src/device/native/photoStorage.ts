import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { PhotoStorage, ResizeOptions } from '../types';
import { deleteFile } from './files';

const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;

const getDirectory = () => `${BlobUtil.fs.dirs.DocumentDir}/report-photos`;
const getPath = (fileName: string) => `${getDirectory()}/${fileName}`;
const getUri = (fileName: string) => `file://${getPath(fileName)}`;

async function ensureDirectory(): Promise<void> {
  if (!(await BlobUtil.fs.exists(getDirectory()))) {
    await BlobUtil.fs.mkdir(getDirectory());
  }
  // Android's manifest turns backup off, and this call never settles there.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(getDirectory());
  }
}

async function writeResizedPhoto(sourceUri: string, options: ResizeOptions): Promise<string> {
  await ensureDirectory();
  const { name } = await ImageResizer.createResizedImage(
    sourceUri,
    options.maxEdgePx,
    options.maxEdgePx,
    'JPEG',
    Math.round(options.quality * 100),
    ROTATION_DEGREES,
    getDirectory(),
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return name;
}

export function createPhotoStorage(): PhotoStorage {
  // Photos are decoded one at a time, since several full-size bitmaps can exhaust the memory.
  let previousSave: Promise<unknown> = Promise.resolve();

  return {
    savePhoto(sourceUri, options) {
      const save = previousSave.then(() => writeResizedPhoto(sourceUri, options));
      previousSave = save.catch(() => undefined);
      return save;
    },
    hasPhoto: fileName => BlobUtil.fs.exists(getPath(fileName)),
    getPhotoUri: fileName => Promise.resolve(getUri(fileName)),
    async listPhotos() {
      return (await BlobUtil.fs.exists(getDirectory())) ? BlobUtil.fs.ls(getDirectory()) : [];
    },
    deletePhoto: fileName => deleteFile(getPath(fileName)),
    appendPhoto(formData, partName, fileName) {
      // React Native's FormData streams the file that such a descriptor names, in place of a Blob.
      const file = { uri: getUri(fileName), name: fileName, type: 'image/jpeg' } as unknown as Blob;
      formData.append(partName, file);
      return Promise.resolve();
    },
  };
}
