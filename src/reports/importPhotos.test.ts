import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { importPhotos } from './importPhotos';

const TEN_MEGABYTES = 10 * 1024 * 1024;

function createDeviceWithPhotos(...sizes: number[]) {
  const device = createFakeDevice();
  const photos = sizes.map((sizeBytes, index) => ({
    uri: `file:///cache/${index}.jpg`,
    sizeBytes,
  }));
  device.photoPicker.nextResult = { outcome: 'picked', photos };
  return device;
}

it('re-encodes even a small photo, whatever its name says, at 2048 px and quality 0.8', async () => {
  const device = createDeviceWithPhotos(100);

  await importPhotos(device, 0);

  expect([...device.photoStorage.files.values()]).toEqual([
    { sourceUri: 'file:///cache/0.jpg', maxEdgePx: 2048, quality: 0.8 },
  ]);
});

it('accepts a photo of exactly 10 MB', async () => {
  const actual = await importPhotos(createDeviceWithPhotos(TEN_MEGABYTES), 0);

  expect(actual).toEqual({ fileNames: ['photo-1.jpg'] });
});

it('refuses a photo over 10 MB and keeps the others', async () => {
  const actual = await importPhotos(createDeviceWithPhotos(TEN_MEGABYTES + 1, 100), 0);

  expect(actual).toEqual({ fileNames: ['photo-1.jpg'], error: 'too_large' });
});

it('refuses a file that cannot be decoded and keeps the others', async () => {
  const device = createDeviceWithPhotos(100, 100);
  jest.spyOn(device.photoStorage, 'savePhoto').mockRejectedValueOnce(new Error('not an image'));

  expect(await importPhotos(device, 0)).toEqual({
    fileNames: ['photo-1.jpg'],
    error: 'unreadable',
  });
});

it("deletes the picker's copies, which hold metadata, of refused photos too", async () => {
  const device = createDeviceWithPhotos(TEN_MEGABYTES + 1, 100);

  await importPhotos(device, 0);

  expect(device.photoPicker.temporaryUris.size).toBe(0);
});

it('asks the picker only for as many photos as still fit', async () => {
  const device = createDeviceWithPhotos(100);

  await importPhotos(device, 2);

  expect(device.photoPicker.requestedCounts).toEqual([1]);
});

it('keeps to the limit when the picker returns too many photos', async () => {
  const actual = await importPhotos(createDeviceWithPhotos(100, 100), 2);

  expect(actual).toEqual({ fileNames: ['photo-1.jpg'], error: 'limit' });
});

it('reports no error when the picker is cancelled', async () => {
  expect(await importPhotos(createFakeDevice(), 0)).toEqual({ fileNames: [] });
});
