import type { PhotoPickResult, PickedPhoto, ResizeOptions } from '../../src/device/types';

/** `nextResult` is what the user does in the picker; `temporaryUris` is the purgeable cache. */
export function createFakePhotoPicker() {
  const picker = {
    nextResult: { outcome: 'cancelled' } as PhotoPickResult,
    requestedCounts: [] as number[],
    temporaryUris: new Set<string>(),
    pickPhotos: (maxCount: number) => {
      picker.requestedCounts.push(maxCount);
      if (picker.nextResult.outcome === 'picked') {
        picker.nextResult.photos.forEach(photo => picker.temporaryUris.add(photo.uri));
      }
      return Promise.resolve(picker.nextResult);
    },
    discardPhotos: (photos: PickedPhoto[]) =>
      Promise.resolve(photos.forEach(photo => picker.temporaryUris.delete(photo.uri))),
  };
  return picker;
}

/** `files` maps each stored file name to its source. An appended part holds the file name. */
export function createFakePhotoStorage() {
  const files = new Map<string, ResizeOptions & { sourceUri: string }>();
  let savedCount = 0;
  return {
    files,
    savePhoto: (sourceUri: string, options: ResizeOptions) => {
      const fileName = `photo-${++savedCount}.jpg`;
      files.set(fileName, { sourceUri, ...options });
      return Promise.resolve(fileName);
    },
    hasPhoto: (fileName: string) => Promise.resolve(files.has(fileName)),
    getPhotoUri: (fileName: string) => Promise.resolve(`file:///photos/${fileName}`),
    listPhotos: () => Promise.resolve([...files.keys()]),
    deletePhoto: (fileName: string) => Promise.resolve(void files.delete(fileName)),
    appendPhoto: (formData: FormData, partName: string, fileName: string) =>
      Promise.resolve(formData.append(partName, fileName)),
  };
}
