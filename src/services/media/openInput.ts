import { CustomSource, Input, MP4, QTFF } from 'mediabunny';

import type { OpenFile } from '../files/FileStore';

/** Packets are seldom read twice, so a few lines' worth is plenty. */
const CACHE_BYTES = 512 * 1024;

/** Reads only the parts that it is asked about. Disposing of it leaves the file open. */
export function openInput(file: OpenFile): Input {
  return new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => file.sizeBytes,
      read: (start, end) => file.read(start, end),
      maxCacheSize: CACHE_BYTES,
      // Or each packet of a line would be a read of its own.
      prefetchProfile: 'fileSystem',
    }),
  });
}
