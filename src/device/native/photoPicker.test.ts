import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { createPhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, ls: jest.fn(), exists: jest.fn(), unlink: jest.fn() },
}));

const fs = jest.mocked(BlobUtil.fs);
const FIRST_COPY = 'rn_image_picker_lib_temp_1.jpg';
const SECOND_COPY = 'rn_image_picker_lib_temp_2.jpg';

function selectPhotos(...fileNames: string[]) {
  const assets = fileNames.map(name => ({ uri: `file:///cache/${name}`, fileSize: 2048 }));
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets });
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.ls.mockResolvedValue([]);
  fs.exists.mockResolvedValue(true);
});

it('asks for compatible photos and none of the data that needs a permission', async () => {
  selectPhotos(FIRST_COPY);

  await createPhotoPicker().pickPhotos(3);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
    assetRepresentationMode: 'compatible',
  });
});

it('returns at most maxCount photos', async () => {
  selectPhotos(FIRST_COPY, SECOND_COPY);

  expect(await createPhotoPicker().pickPhotos(1)).toEqual({
    outcome: 'picked',
    photos: [{ uri: `file:///cache/${FIRST_COPY}`, sizeBytes: 2048 }],
  });
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
])('maps the response %j to %s', async (response, outcome) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await createPhotoPicker().pickPhotos(1)).toEqual({ outcome });
});

it('deletes only the copies that the library did not report', async () => {
  selectPhotos(FIRST_COPY);
  fs.ls.mockResolvedValue([FIRST_COPY, SECOND_COPY, 'http-cache']);

  await createPhotoPicker().pickPhotos(1);

  expect(fs.unlink.mock.calls).toEqual([[`/cache/${SECOND_COPY}`]]);
});

it('keeps the photos of an earlier pick until they are discarded', async () => {
  const picker = createPhotoPicker();
  selectPhotos(FIRST_COPY);
  await picker.pickPhotos(1);
  selectPhotos(SECOND_COPY);
  fs.ls.mockResolvedValue([FIRST_COPY, SECOND_COPY]);

  await picker.pickPhotos(1);

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('deletes a discarded photo by its decoded path', async () => {
  await createPhotoPicker().discardPhotos([{ uri: 'file:///tmp/a%20b.jpg', sizeBytes: 1 }]);

  expect(fs.unlink).toHaveBeenCalledWith('/tmp/a b.jpg');
});

it('resolves when a discarded photo cannot be deleted', async () => {
  fs.unlink.mockRejectedValue(new Error('EUNSPECIFIED'));

  await expect(
    createPhotoPicker().discardPhotos([{ uri: 'file:///tmp/a.jpg', sizeBytes: 1 }]),
  ).resolves.toBeUndefined();
});
