import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { logError } from '../../utils/logError';
import type { FileStore } from './FileStore';

const PROGRESS_INTERVAL_MS = 200;

let isPicking = false;

export const phoneFiles: FileStore = {
  async pick() {
    // Both platforms throw at a second picker, as after a double tap.
    if (isPicking) return null;
    isPicking = true;
    const { assets } = await getDocumentAsync({
      // Subtitle files have no dependable MIME type.
      type: '*/*',
      // The picker's own copy would block the main thread for a whole film.
      copyToCacheDirectory: false,
    }).finally(() => (isPicking = false));
    const picked = assets?.[0];
    if (!picked) return null;

    return {
      uri: picked.uri,
      name: picked.name,
      sizeBytes: picked.size ?? null,
      // iOS always hands over a copy, and Android the learner's original.
      isTemporary: Platform.OS === 'ios',
    };
  },

  async importFile(file, path, onProgress) {
    const target = fileAt(path);
    // A copy reports no progress, but it writes straight to its target.
    const report = () => onProgress?.(sizeOfEntry(target));
    const timer = setInterval(report, PROGRESS_INTERVAL_MS);

    try {
      const source = new File(file.uri);
      await replace(target, file.sizeBytes, () =>
        file.isTemporary ? source.move(target) : copyPicked(source, target),
      );
    } finally {
      clearInterval(timer);
    }
    report();
  },

  async discard(file) {
    try {
      if (file.isTemporary) deleteIfExists(new File(file.uri));
    } catch (error) {
      logError('Deleting a temporary file', error);
    }
  },

  async write(path, bytes) {
    const target = fileAt(path);
    await replace(target, bytes.length, async () => target.write(bytes));
  },

  async read(path) {
    return fileAt(path).bytes();
  },

  async open(path) {
    const file = fileAt(path);
    // File.slice would load the whole film.
    const handle = file.open(FileMode.ReadOnly);

    return {
      sizeBytes: file.size,
      async read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      close: () => handle.close(),
    };
  },

  uriOf: path => fileAt(path).uri,

  async exists(path) {
    return entryAt(path).exists;
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(entry => entry.name) : [];
  },

  async sizeOf(path) {
    return sizeOfEntry(entryAt(path));
  },

  async remove(path) {
    deleteIfExists(entryAt(path));
  },

  // Paths.availableDiskSpace omits what iOS can purge and counts what Android reserves.
  freeBytes: () => getFreeDiskStorageAsync(),
};

/**
 * File.copy takes a cloud provider's pipe for an empty file. copyAsync streams
 * one, but holds the thread that the file picker and the players also use.
 */
async function copyPicked(source: File, target: File): Promise<void> {
  await source.copy(target);
  if (sizeOfEntry(target) === 0)
    await copyAsync({ from: source.uri, to: target.uri });
}

/** The library neither notices a short file nor cleans up after a failure. */
async function replace(
  target: File,
  expectedBytes: number | null,
  fill: () => Promise<void>,
): Promise<void> {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfExists(target);

  try {
    await fill();
    if (expectedBytes !== null && target.size < expectedBytes) {
      throw new Error(`Wrote ${target.size} of ${expectedBytes} bytes.`);
    }
  } catch (error) {
    deleteIfExists(target);
    throw error;
  }
}

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function folderAt(path: string): Directory {
  return new Directory(Paths.document, path);
}

function entryAt(path: string): File | Directory {
  const folder = folderAt(path);
  return folder.exists ? folder : fileAt(path);
}

/** Both platforms give null for a missing file, whatever the types say. */
function sizeOfEntry(entry: File | Directory): number {
  return entry.size ?? 0;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
