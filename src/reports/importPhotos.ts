import type { Device, PickedPhoto } from '../device/types';
import { MAX_PHOTO_COUNT, MAX_PHOTO_MEGABYTES } from './reportLimits';

const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const RESIZE_OPTIONS = { maxEdgePx: 2048, quality: 0.8 };

export type PhotoError = 'limit' | 'too_large' | 'unreadable' | 'denied' | 'failed';

/** `fileNames` holds the photos that were stored, also when another one caused `error`. */
interface PhotoImport {
  fileNames: string[];
  error?: PhotoError;
}

type PhotoDevice = Pick<Device, 'photoPicker' | 'photoStorage'>;

async function storePhoto(device: PhotoDevice, photo: PickedPhoto): Promise<PhotoImport> {
  if (photo.sizeBytes > MAX_PHOTO_BYTES) {
    return { fileNames: [], error: 'too_large' };
  }
  try {
    return { fileNames: [await device.photoStorage.savePhoto(photo.uri, RESIZE_OPTIONS)] };
  } catch {
    return { fileNames: [], error: 'unreadable' };
  }
}

/** Opens the picker, and stores each chosen photo as a resized JPEG without metadata. */
export async function importPhotos(
  device: PhotoDevice,
  attachedCount: number,
): Promise<PhotoImport> {
  const freeCount = MAX_PHOTO_COUNT - attachedCount;
  if (freeCount <= 0) {
    return { fileNames: [], error: 'limit' };
  }
  const result = await device.photoPicker
    .pickPhotos(freeCount)
    .catch(() => ({ outcome: 'failed' as const }));
  if (result.outcome !== 'picked') {
    return { fileNames: [], error: result.outcome === 'cancelled' ? undefined : result.outcome };
  }
  const imports = await Promise.all(
    result.photos.slice(0, freeCount).map(photo => storePhoto(device, photo)),
  );
  await device.photoPicker.discardPhotos(result.photos);
  return {
    fileNames: imports.flatMap(({ fileNames }) => fileNames),
    error:
      imports.find(({ error }) => error)?.error ??
      (result.photos.length > freeCount ? 'limit' : undefined),
  };
}
