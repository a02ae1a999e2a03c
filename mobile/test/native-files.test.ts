import { Directory, DownloadTask, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DOWNLOADS, phoneFiles } from '../src/platform/native/files';
import { saveDownload } from '../src/platform/native/saveDownload';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneFiles.clear();
});

describe('draft files', () => {
  function createPickedPhoto(name: string) {
    const file = new File(Paths.cache, 'ImageManipulator', name);
    file.create({ intermediates: true });
    file.write(`content of ${name}`);
    return { uri: file.uri, kind: 'photo' };
  }

  test('survive eviction from the cache directory', async () => {
    const photo = createPickedPhoto('one.jpg');
    await phoneFiles.keep('draft', [photo]);
    new File(photo.uri).delete();

    const [savedPhoto] = await phoneFiles.readKept('draft');

    expect(await new File(savedPhoto.uri).text()).toBe('content of one.jpg');
  });

  test('are deleted when removed from the draft', async () => {
    await phoneFiles.keep('draft', [createPickedPhoto('one.jpg'), createPickedPhoto('two.jpg')]);
    const savedPhotos = await phoneFiles.readKept('draft');

    await phoneFiles.keep('draft', savedPhotos.slice(1));

    expect(savedPhotos.map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
  });

  test('are deleted by clear()', async () => {
    const photo = createPickedPhoto('one.jpg');
    await phoneFiles.keep('draft', [photo]);

    await phoneFiles.clear();

    expect(await phoneFiles.readKept('draft')).toEqual([]);
    expect(new File(photo.uri).exists).toBe(false);
  });
});

describe('saveDownload', () => {
  const request = {
    url: 'https://cuetown.test/archive',
    fileName: 'data.zip',
    headers: {},
    onProgress: jest.fn(),
  };
  const temporaryFile = new File(Paths.cache, DOWNLOADS, request.fileName);

  beforeEach(() => {
    jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementation(async () => {
      temporaryFile.write('zip content');
      return temporaryFile;
    });
  });

  test('deletes the partial file if the download fails', async () => {
    jest.mocked(DownloadTask.prototype.downloadAsync).mockImplementation(async () => {
      temporaryFile.write('zip');
      throw new Error('Connection reset');
    });

    await expect(saveDownload(request)).rejects.toThrow('Connection reset');

    expect(temporaryFile.exists).toBe(false);
  });

  if (Platform.OS === 'ios') {
    test('passes the file to the share sheet', async () => {
      expect(await saveDownload(request)).toBe(true);
      expect(shareAsync).toHaveBeenCalledWith(temporaryFile.uri);
    });
  } else {
    test('copies the file to the picked directory', async () => {
      const pickedDirectory = new Directory(Paths.document, 'picked');
      pickedDirectory.create();
      jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);

      expect(await saveDownload(request)).toBe(true);
      expect(await new File(pickedDirectory, request.fileName).text()).toBe('zip content');
    });

    test('returns false if the user cancels the directory picker', async () => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
      expect(await saveDownload(request)).toBe(false);
    });
  }
});
