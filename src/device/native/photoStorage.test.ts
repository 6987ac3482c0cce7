import ImageResizer, { type Response } from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createPhotoStorage } from './photoStorage';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    ls: jest.fn(),
    unlink: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const fs = jest.mocked(BlobUtil.fs);
const createResizedImage = jest.mocked(ImageResizer.createResizedImage);
const DIRECTORY = '/documents/report-photos';
const SOURCE_URI = 'file:///cache/a.heic';
const OPTIONS = { maxEdgePx: 1600, quality: 0.8 };

beforeEach(() => {
  jest.resetAllMocks();
  fs.exists.mockResolvedValue(true);
  createResizedImage.mockResolvedValue({ name: '5f1c.JPEG' } as Response);
});

it('writes a JPEG without metadata to durable storage and returns its file name', async () => {
  const fileName = await createPhotoStorage().savePhoto(SOURCE_URI, OPTIONS);

  expect(fileName).toBe('5f1c.JPEG');
  expect(createResizedImage).toHaveBeenCalledWith(
    SOURCE_URI,
    1600,
    1600,
    'JPEG',
    80,
    0,
    DIRECTORY,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('creates the directory once for concurrent saves', async () => {
  fs.exists.mockImplementation(async () => fs.mkdir.mock.calls.length > 0);
  const storage = createPhotoStorage();

  await Promise.all([
    storage.savePhoto(SOURCE_URI, OPTIONS),
    storage.savePhoto(SOURCE_URI, OPTIONS),
  ]);

  expect(fs.mkdir.mock.calls).toEqual([[DIRECTORY]]);
});

it('saves the next photo after one that cannot be decoded', async () => {
  createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image from path'));
  const storage = createPhotoStorage();

  const results = await Promise.allSettled([
    storage.savePhoto(SOURCE_URI, OPTIONS),
    storage.savePhoto(SOURCE_URI, OPTIONS),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('excludes the directory from backup on iOS only', async () => {
  await createPhotoStorage().savePhoto(SOURCE_URI, OPTIONS);

  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
    Platform.select({ ios: [[DIRECTORY]], android: [] }),
  );
});

it('lists no photos before the directory exists', async () => {
  fs.exists.mockResolvedValue(false);
  fs.ls.mockRejectedValue(new Error('ENOENT'));

  expect(await createPhotoStorage().listPhotos()).toEqual([]);
});

it('resolves when the photo to delete does not exist', async () => {
  fs.exists.mockResolvedValue(false);
  fs.unlink.mockRejectedValue(new Error('Failed to delete'));

  await expect(createPhotoStorage().deletePhoto('a.jpg')).resolves.toBeUndefined();
});

it('appends a photo as a file descriptor', async () => {
  const append = jest.fn();

  await createPhotoStorage().appendPhoto({ append } as unknown as FormData, 'photos', 'a.jpg');

  expect(append).toHaveBeenCalledWith('photos', {
    uri: `file://${DIRECTORY}/a.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
