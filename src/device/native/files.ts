import BlobUtil from 'react-native-blob-util';

/** Resolves as well when `path` does not exist, where `unlink` rejects on Android. */
export async function deleteFile(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}
