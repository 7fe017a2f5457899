import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { ExternalFile } from '../FileStore';
import { phoneFiles } from '../phoneFiles';

// expo-file-system itself runs over the in-memory disk that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
}));

type System = 'ios' | 'android';

const FILM = Uint8Array.of(0, 1, 2, 3, 4, 5, 6, 7, 8, 9);
const PATH = 'films/1/video.mp4';

async function pickOn(
  system: System,
  details: { size?: number } = { size: FILM.length },
): Promise<ExternalFile> {
  const source = new File(Paths.cache, 'My Film.mp4');
  source.write(FILM);
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri: source.uri, name: source.name, lastModified: 0, ...details },
    ],
  });

  const picked = await phoneFiles.pick();
  if (!picked) throw new Error('Nothing was picked.');
  return picked;
}

function copyWith(copy: (target: File) => Promise<void>) {
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(target => copy(new File(target.uri)));
}

const isThere = (file: ExternalFile) => new File(file.uri).exists;
const wait = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  Paths.document.list().forEach(entry => entry.delete());
});

describe('picking', () => {
  it('offers every type of file, and stops the picker copying it', async () => {
    await pickOn('android');

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      copyToCacheDirectory: false,
    });
  });

  it('opens once for a double tap', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockClear()
      .mockResolvedValue({ canceled: true, assets: null });

    await Promise.all([phoneFiles.pick(), phoneFiles.pick()]);

    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  it('gives null when the learner cancels', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneFiles.pick()).toBeNull();
  });
});

describe('on iOS', () => {
  it("moves the picker's copy in, so the film takes its space once", async () => {
    const picked = await pickOn('ios');

    await phoneFiles.importFile(picked, PATH);

    expect(await phoneFiles.read(PATH)).toEqual(FILM);
    expect(isThere(picked)).toBe(false);
  });

  it("deletes the picker's copy when it is discarded", async () => {
    const picked = await pickOn('ios');

    await phoneFiles.discard(picked);

    expect(isThere(picked)).toBe(false);
  });

  it('keeps a film that is discarded after it was moved in', async () => {
    const picked = await pickOn('ios');
    await phoneFiles.importFile(picked, PATH);

    await phoneFiles.discard(picked);

    expect(await phoneFiles.read(PATH)).toEqual(FILM);
  });

  it("follows the app's folder when an update moves it", async () => {
    const movedFolder = Paths.cache;
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedFolder);

    expect(phoneFiles.uriOf(PATH)).toBe(movedFolder.uri + PATH);
  });
});

describe('on Android', () => {
  it("never touches the learner's original", async () => {
    const picked = await pickOn('android');

    await phoneFiles.importFile(picked, PATH);
    await phoneFiles.discard(picked);

    expect(await phoneFiles.read(PATH)).toEqual(FILM);
    expect(await new File(picked.uri).bytes()).toEqual(FILM);
  });

  it('copies a file whose provider gives no size', async () => {
    const picked = await pickOn('android', {});

    await phoneFiles.importFile(picked, PATH);

    expect(picked.sizeBytes).toBeNull();
    expect(await phoneFiles.read(PATH)).toEqual(FILM);
  });

  it('reports progress from the growing copy, until it is done', async () => {
    jest.useFakeTimers();
    copyWith(async target => {
      target.write(FILM.slice(0, 4));
      await wait(300);
      target.write(FILM);
    });
    const onProgress = jest.fn();

    const copy = phoneFiles.importFile(
      await pickOn('android'),
      PATH,
      onProgress,
    );
    await jest.advanceTimersByTimeAsync(5000);
    await copy;

    expect(onProgress.mock.calls).toEqual([[4], [10]]);
  });

  it('deletes what a failed copy left behind', async () => {
    copyWith(async target => {
      target.write(FILM.slice(0, 4));
      throw new Error('ENOSPC');
    });

    const copy = phoneFiles.importFile(await pickOn('android'), PATH);

    await expect(copy).rejects.toThrow('ENOSPC');
    expect(await phoneFiles.exists(PATH)).toBe(false);
  });

  it('fails a copy that ends short without an error', async () => {
    copyWith(async target => target.write(FILM.slice(0, 9)));

    const copy = phoneFiles.importFile(await pickOn('android'), PATH);

    await expect(copy).rejects.toThrow('9 of 10 bytes');
    expect(await phoneFiles.exists(PATH)).toBe(false);
  });

  it("copies from a cloud provider's pipe, whose size reads as 0", async () => {
    const picked = await pickOn('android', {});
    copyWith(async target => target.write(new Uint8Array()));
    jest
      .mocked(copyAsync)
      .mockImplementation(async ({ to }) => new File(to).write(FILM));

    await phoneFiles.importFile(picked, PATH);

    expect(await phoneFiles.read(PATH)).toEqual(FILM);
  });
});

describe.each<System>(['ios', 'android'])('on %s alike', system => {
  it('replaces the file at the path', async () => {
    await phoneFiles.write(PATH, new Uint8Array(20));

    await phoneFiles.importFile(await pickOn(system), PATH);

    expect(await phoneFiles.read(PATH)).toEqual(FILM);
  });
});

describe("the app's storage", () => {
  it('reads parts of a file, in any order, without loading the whole', async () => {
    await phoneFiles.write(PATH, FILM);
    const loadWhole = jest.spyOn(File.prototype, 'bytesSync');

    const file = await phoneFiles.open(PATH);
    const parts = await Promise.all([file.read(7, 9), file.read(1, 2)]);

    expect(file.sizeBytes).toBe(10);
    expect(parts).toEqual([Uint8Array.of(7, 8), Uint8Array.of(1)]);
    expect(loadWhole).not.toHaveBeenCalled();
  });

  it('writes over a longer file', async () => {
    await phoneFiles.write(PATH, FILM);

    await phoneFiles.write(PATH, Uint8Array.of(7));

    expect(await phoneFiles.read(PATH)).toEqual(Uint8Array.of(7));
  });

  it('lists the names directly inside a folder', async () => {
    await phoneFiles.write('films/1/video.mp4', FILM);
    await phoneFiles.write('films/1/takes/a.m4a', FILM);

    const names = await phoneFiles.list('films/1');

    expect(names.sort()).toEqual(['takes', 'video.mp4']);
  });

  it('measures a file, or all that a folder holds', async () => {
    await phoneFiles.write('films/1/video.mp4', new Uint8Array(10));
    await phoneFiles.write('films/1/takes/a.m4a', new Uint8Array(3));

    expect(await phoneFiles.sizeOf('films/1/video.mp4')).toBe(10);
    expect(await phoneFiles.sizeOf('films/1')).toBe(13);
  });

  it('removes a whole folder and nothing beside it', async () => {
    await phoneFiles.write('films/1/takes/a.m4a', FILM);
    await phoneFiles.write('films/10/video.mp4', FILM);

    await phoneFiles.remove('films/1');

    expect(await phoneFiles.list('films')).toEqual(['10']);
  });

  it('treats a missing path as empty', async () => {
    await phoneFiles.remove('films/2');

    expect(await phoneFiles.exists('films/2')).toBe(false);
    expect(await phoneFiles.list('films/2')).toEqual([]);
    expect(await phoneFiles.sizeOf('films/2')).toBe(0);
  });

  it('counts the space that the system would free for the app', async () => {
    jest.mocked(getFreeDiskStorageAsync).mockResolvedValue(7e9);

    expect(await phoneFiles.freeBytes()).toBe(7e9);
  });
});
