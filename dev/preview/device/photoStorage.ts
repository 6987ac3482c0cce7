import type { PhotoStorage, ResizeOptions } from '../../../src/device/types';

const KEY_PREFIX = '/photos/';

/** Cache Storage survives a reload and is readable offline. */
const openCache = () => caches.open('report-photos');

async function resizePhoto(sourceUri: string, { maxEdgePx, quality }: ResizeOptions) {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

async function findPhoto(fileName: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(KEY_PREFIX + fileName);
  return response?.blob();
}

async function readPhoto(fileName: string): Promise<Blob> {
  const photo = await findPhoto(fileName);
  if (!photo) {
    throw new Error(`photo with fileName "${fileName}" does not exist`);
  }
  return photo;
}

export const photoStorage: PhotoStorage = {
  async savePhoto(sourceUri, options) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    const photo = await resizePhoto(sourceUri, options);
    await (await openCache()).put(KEY_PREFIX + fileName, new Response(photo));
    return fileName;
  },
  hasPhoto: async fileName => (await findPhoto(fileName)) !== undefined,
  getPhotoUri: async fileName => URL.createObjectURL(await readPhoto(fileName)),
  async listPhotos() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(KEY_PREFIX.length));
  },
  async deletePhoto(fileName) {
    await (await openCache()).delete(KEY_PREFIX + fileName);
  },
  async appendPhoto(formData, partName, fileName) {
    formData.append(partName, await readPhoto(fileName), fileName);
  },
};
