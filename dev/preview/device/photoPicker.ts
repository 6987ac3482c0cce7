import type { PhotoPicker } from '../../../src/device/types';
import { previewOptions } from '../previewOptions';

function selectFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    if (previewOptions.isGalleryDenied) {
      return { outcome: 'denied' };
    }
    const files = await selectFiles(maxCount);
    const photos = files.map(file => ({ uri: URL.createObjectURL(file), sizeBytes: file.size }));
    return photos.length > 0 ? { outcome: 'picked', photos } : { outcome: 'cancelled' };
  },
  discardPhotos(photos) {
    photos.forEach(({ uri }) => URL.revokeObjectURL(uri));
    return Promise.resolve();
  },
};
