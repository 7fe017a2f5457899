import { useCallback, useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import {
  importVideo,
  type ImportedVideo,
  type ImportProblem,
} from '../../stores/library/importVideo';
import { deleteFiles } from '../../stores/deleteFiles';

type Outcome = ImportedVideo | ImportProblem;
type Copying = {
  kind: 'copying';
  copiedBytes: number;
  sizeBytes: number | null;
};

export type ImportStatus = { name: string } & (Copying | Outcome);

interface VideoImport {
  status: ImportStatus | null;
  /** Opens the picker. Resolves once the copy is done, to null unless it can be used. */
  choose(): Promise<ImportedVideo | null>;
  /** Keeps the copy if the save that refers to it succeeds. */
  keepIf(saving: Promise<boolean>): Promise<boolean>;
  discard(): void;
}

/** Copies a picked video in, and removes the copy again unless it is kept. */
export function useVideoImport(filmId: string): VideoImport {
  const dispatch = useAppDispatch();
  const { files } = useDependencies();
  const [status, setStatus] = useState<ImportStatus | null>(null);
  // A copy cannot be cancelled, so the clearing up waits for it.
  const unsavedCopy = useRef<Promise<Outcome | null>>(null);

  const deleteUnsavedCopy = useCallback(() => {
    void unsavedCopy.current?.then(outcome => {
      if (outcome?.kind !== 'imported') return;
      return dispatch(deleteFiles([outcome.video.videoPath]));
    });
    unsavedCopy.current = null;
  }, [dispatch]);

  useEffect(() => deleteUnsavedCopy, [deleteUnsavedCopy]);

  async function choose(): Promise<ImportedVideo | null> {
    const file = await files
      .pick()
      .catch(() => setStatus({ kind: 'copyFailed', name: '' }));
    if (!file) return null;

    const { name, sizeBytes } = file;
    const showProgress = (copiedBytes: number): void =>
      setStatus({ kind: 'copying', name, copiedBytes, sizeBytes });
    deleteUnsavedCopy();
    showProgress(0);

    const copying = dispatch(importVideo(file, filmId, showProgress));
    unsavedCopy.current = copying;
    const outcome = await copying;
    const isAbandoned = unsavedCopy.current !== copying;
    if (isAbandoned) return null;
    setStatus({ ...outcome, name });
    return outcome.kind === 'imported' ? outcome : null;
  }

  return {
    status,
    choose,
    keepIf(saving) {
      const copy = unsavedCopy.current;
      unsavedCopy.current = saving.then(isSaved => (isSaved ? null : copy));
      return saving;
    },
    discard() {
      deleteUnsavedCopy();
      setStatus(null);
    },
  };
}
