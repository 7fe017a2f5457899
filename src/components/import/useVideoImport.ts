import { useCallback, useEffect, useRef, useState } from 'react';

import type { FilmVideo } from '../../domain/films/film';
import { useDependencies } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import { deleteFiles } from '../../stores/files';
import {
  type ImportedVideo,
  type ImportProblem,
  importVideo,
} from '../../stores/library/importVideo';
import type { AsyncThunk } from '../../stores/store';
import { logError } from '../../utils/logError';

interface Copying {
  kind: 'copying';
  copiedBytes: number;
  sizeBytes: number | null;
}

export type ImportStatus = { name: string } & (
  Copying | ImportedVideo | ImportProblem
);

interface VideoImport {
  status: ImportStatus | null;
  /** Opens the picker. Resolves once the copy is done, to null unless it can be used. */
  choose(): Promise<FilmVideo | null>;
  /** Runs a save that refers to the copy, and keeps the copy if it succeeds. */
  save(saving: AsyncThunk<boolean>): Promise<boolean>;
  discard(): void;
}

/** Copies a picked video in, and deletes the copy again unless it is saved. */
export function useVideoImport(filmId: string): VideoImport {
  const dispatch = useAppDispatch();
  const { files } = useDependencies();
  const [status, setStatus] = useState<ImportStatus | null>(null);
  const unsavedPath = useRef<string | null>(null);
  const isMounted = useRef(false);

  const deleteCopy = useCallback(() => {
    if (unsavedPath.current) void dispatch(deleteFiles([unsavedPath.current]));
    unsavedPath.current = null;
  }, [dispatch]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      deleteCopy();
    };
  }, [deleteCopy]);

  // Neither a copy nor a save can be cancelled, so either may end after the screen has closed.
  function markUnsaved(path: string | null): void {
    unsavedPath.current = path;
    if (!isMounted.current) deleteCopy();
  }

  async function choose(): Promise<FilmVideo | null> {
    const file = await files.pick().catch(error => {
      logError('Picking a video', error);
      setStatus({ kind: 'copyFailed', name: '' });
    });
    if (!file) return null;

    const { name, sizeBytes } = file;
    const showProgress = (copiedBytes: number): void =>
      setStatus({ kind: 'copying', name, copiedBytes, sizeBytes });

    deleteCopy();
    showProgress(0);
    const outcome = await dispatch(importVideo(file, filmId, showProgress));
    setStatus({ ...outcome, name });
    if (outcome.kind !== 'imported') return null;

    markUnsaved(outcome.video.videoPath);
    return isMounted.current ? outcome.video : null;
  }

  async function save(saving: AsyncThunk<boolean>): Promise<boolean> {
    const path = unsavedPath.current;
    unsavedPath.current = null;
    const isSaved = await dispatch(saving);
    if (!isSaved) markUnsaved(path);
    return isSaved;
  }

  function discard(): void {
    deleteCopy();
    setStatus(null);
  }

  return { status, choose, save, discard };
}
