import type {
  ExternalFile,
  FileStore,
  OpenFile,
} from '../src/services/files/FileStore';

const PLENTY_OF_BYTES = 64e9;

export interface MemoryFiles extends FileStore {
  /** Queues a file for the picker. With none queued, a pick is cancelled. */
  offer(
    name: string,
    bytes: Uint8Array,
    overrides?: Partial<ExternalFile>,
  ): ExternalFile;
  /** Makes a file as the recorder does. */
  putTemporary(name: string, bytes: Uint8Array): ExternalFile;
  /** How many temporary files have been neither imported nor discarded. */
  temporaryCount(): number;
  /** Every file in the app's storage, sorted. */
  paths(): string[];
  /** Writing uses this space up and removing gives it back. */
  setFreeBytes(freeBytes: number): void;
  /** The next `importFile` fails halfway. */
  failNextCopy(): void;
}

export function createMemoryFiles(): MemoryFiles {
  const stored = new Map<string, Uint8Array>();
  const externalFiles = new Map<string, Uint8Array>();
  const temporaryUris = new Set<string>();
  const offered: ExternalFile[] = [];
  let externalCount = 0;
  let capacityBytes = PLENTY_OF_BYTES;
  let shouldFailCopy = false;

  const paths = () => [...stored.keys()].sort();
  const pathsAt = (path: string) =>
    paths().filter(other => `${other}/`.startsWith(asFolder(path)));
  const sizeOf = (path: string) =>
    pathsAt(path).reduce((sum, other) => sum + find(stored, other).length, 0);
  const freeBytes = () => capacityBytes - sizeOf('');

  function putExternal(
    name: string,
    bytes: Uint8Array,
    overrides?: Partial<ExternalFile>,
  ): ExternalFile {
    externalCount += 1;
    const file = {
      uri: `outside://${externalCount}/${name}`,
      name,
      sizeBytes: bytes.length,
      isTemporary: false,
      ...overrides,
    };
    externalFiles.set(file.uri, bytes);
    if (file.isTemporary) temporaryUris.add(file.uri);
    return file;
  }

  async function write(path: string, bytes: Uint8Array) {
    stored.delete(path);
    if (bytes.length > freeBytes()) throw new Error('No space left.');
    stored.set(path, new Uint8Array(bytes));
  }

  async function discard(file: ExternalFile) {
    if (temporaryUris.delete(file.uri)) externalFiles.delete(file.uri);
  }

  return {
    pick: async () => offered.shift() ?? null,
    async importFile(file, path, onProgress) {
      stored.delete(path);
      const bytes = find(externalFiles, file.uri);
      onProgress?.(Math.floor(bytes.length / 2));
      if (shouldFailCopy || bytes.length < (file.sizeBytes ?? 0)) {
        shouldFailCopy = false;
        throw new Error('The copy stopped short.');
      }
      // As on a phone, moving a file takes no more space.
      if (file.isTemporary) capacityBytes += bytes.length;
      await write(path, bytes);
      await discard(file);
      onProgress?.(bytes.length);
    },
    discard,

    write,
    read: async path => find(stored, path).slice(),
    open: async path => openBytes(find(stored, path)),
    uriOf: path => `memory:///${path}`,
    exists: async path => pathsAt(path).length > 0,
    async list(folder) {
      const names = pathsAt(folder).map(path =>
        path.slice(asFolder(folder).length).replace(/\/.*/, ''),
      );
      return [...new Set(names.filter(Boolean))];
    },
    sizeOf: async path => sizeOf(path),
    remove: async path => pathsAt(path).forEach(other => stored.delete(other)),
    freeBytes: async () => freeBytes(),

    offer(name, bytes, overrides) {
      const file = putExternal(name, bytes, overrides);
      offered.push(file);
      return file;
    },
    putTemporary: (name, bytes) =>
      putExternal(name, bytes, { isTemporary: true }),
    temporaryCount: () => temporaryUris.size,
    paths,
    setFreeBytes(bytes) {
      capacityBytes = sizeOf('') + bytes;
    },
    failNextCopy() {
      shouldFailCopy = true;
    },
  };
}

/** Like a phone's file handle, it cannot be read once it is closed. */
export function openBytes(bytes: Uint8Array): OpenFile {
  let isClosed = false;

  return {
    sizeBytes: bytes.length,
    async read(start, end) {
      if (isClosed) throw new Error('The file is closed.');
      return bytes.slice(start, end);
    },
    close() {
      isClosed = true;
    },
  };
}

function asFolder(path: string): string {
  return path === '' ? '' : `${path}/`;
}

function find(files: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`There is no file at ${key}.`);
  return bytes;
}
