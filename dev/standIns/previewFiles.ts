import { getDocumentAsync } from 'expo-document-picker';

import type {
  ExternalFile,
  FileStore,
} from '../../src/services/files/FileStore';
import { FILMS_FOLDER } from '../../src/services/files/paths';

type Entry = FileSystemFileHandle | FileSystemDirectoryHandle;

/** Fetching a `blob:` address back would copy the whole film. */
export const filesByUri = new Map<string, File>();

/** Keeps each library in its own folder of the browser's private file system. */
export async function createPreviewFiles(library: string): Promise<FileStore> {
  // The browser gives out files asynchronously, so each one gets its address in advance.
  const urisByPath = new Map<string, string>();

  async function registerUris(
    path: string,
    entry: Entry | undefined,
  ): Promise<void> {
    if (entry?.kind === 'file') {
      const file = await entry.getFile();
      const uri = URL.createObjectURL(file);
      urisByPath.set(path, uri);
      filesByUri.set(uri, file);
    }
    for (const child of await childrenOf(entry)) {
      await registerUris(`${path}/${child.name}`, child);
    }
  }
  const namesIn = (path: string) => [
    library,
    ...path.split('/').filter(Boolean),
  ];

  async function locate(path: string, options?: { create: boolean }) {
    const folders = namesIn(path);
    const name = folders.pop() ?? library;
    let parent = await navigator.storage.getDirectory();
    for (const folder of folders) {
      parent = await parent.getDirectoryHandle(folder, options);
    }
    return { parent, name };
  }

  async function fileAt(path: string): Promise<File> {
    const { parent, name } = await locate(path);
    return (await parent.getFileHandle(name)).getFile();
  }

  function entryAt(path: string): Promise<Entry | undefined> {
    return unlessMissing(async () => {
      const { parent, name } = await locate(path);
      return (await childrenOf(parent)).find(child => child.name === name);
    });
  }

  function remove(path: string): Promise<void> {
    return unlessMissing(async () => {
      const { parent, name } = await locate(path);
      await parent.removeEntry(name, { recursive: true });
    });
  }

  async function replace(path: string, content: ReadableStream<Uint8Array>) {
    try {
      const { parent, name } = await locate(path, { create: true });
      const target = await parent.getFileHandle(name, { create: true });
      await content.pipeTo(await target.createWritable());
      await registerUris(path, target);
    } catch (error) {
      await remove(path);
      throw error;
    }
  }

  await registerUris(FILMS_FOLDER, await entryAt(FILMS_FOLDER));

  return {
    async pick() {
      const { assets } = await getDocumentAsync({ base64: false });
      const picked = assets?.[0];
      if (!picked) return null;
      const { uri, name, size } = picked;
      return { uri, name, sizeBytes: size ?? null, isTemporary: false };
    },
    async importFile(file, path, onProgress) {
      await remove(path);
      const content = await streamOf(file);
      await replace(path, content.pipeThrough(countBytes(onProgress)));
      await discard(file);
    },
    discard,

    write: (path, bytes) => replace(path, new Blob([bytes.slice()]).stream()),
    read: async path => bytesOf(await fileAt(path)),
    async open(path) {
      const file = await fileAt(path);
      return {
        sizeBytes: file.size,
        read: (start, end) => bytesOf(file.slice(start, end)),
        close() {},
      };
    },
    uriOf: path => urisByPath.get(path) ?? 'blob:missing',
    exists: async path => (await entryAt(path)) !== undefined,
    async list(folder) {
      const children = await childrenOf(await entryAt(folder));
      return children.map(child => child.name);
    },
    sizeOf: async path => sizeOf(await entryAt(path)),
    remove,
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

async function streamOf(
  file: ExternalFile,
): Promise<ReadableStream<Uint8Array>> {
  const { ok, status, body } = await fetch(file.uri);
  if (!ok || !body) throw new Error(`${file.uri} gave ${status}.`);
  return body;
}

async function discard(file: ExternalFile): Promise<void> {
  if (file.isTemporary) URL.revokeObjectURL(file.uri);
}

async function bytesOf(content: Blob): Promise<Uint8Array> {
  return new Uint8Array(await content.arrayBuffer());
}

function countBytes(onProgress?: (copiedBytes: number) => void) {
  let copiedBytes = 0;
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      stream.enqueue(chunk);
      copiedBytes += chunk.length;
      onProgress?.(copiedBytes);
    },
  });
}

async function childrenOf(entry: Entry | undefined): Promise<Entry[]> {
  return entry?.kind === 'directory' ? Array.fromAsync(entry.values()) : [];
}

async function sizeOf(entry: Entry | undefined): Promise<number> {
  if (entry?.kind === 'file') return (await entry.getFile()).size;
  const sizes = await Promise.all((await childrenOf(entry)).map(sizeOf));
  return sizes.reduce((total, size) => total + size, 0);
}

async function unlessMissing<Result>(
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return;
    throw error;
  }
}
