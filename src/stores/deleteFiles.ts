import type { AsyncThunk } from './store';

/** For files that no row refers to. If this fails, the next launch sweeps them up. */
export function deleteFiles(paths: string[]): AsyncThunk {
  return async (_, __, { files }) => {
    await Promise.allSettled(paths.map(path => files.remove(path)));
  };
}
