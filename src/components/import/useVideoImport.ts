import { useCallback, useEffect, useRef, useState } from 'react';

import { useTools } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import {
  importVideo,
  type ImportedVideo,
  type ImportProblem,
} from '../../stores/library/importVideo';
import { tidyAway } from '../../stores/tidyAway';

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
  const { files } = useTools();
  const [status, setStatus] = useState<ImportStatus | null>(null);
  // A copy cannot be cancelled, so the clearing up waits for it.
  const unkept = useRef<Promise<Outcome | null>>(null);

  const removeUnkept = useCallback(() => {
    void unkept.current?.then(outcome => {
      if (outcome?.kind !== 'imported') return;
      return dispatch(tidyAway([outcome.video.videoPath]));
    });
    unkept.current = null;
  }, [dispatch]);

  useEffect(() => removeUnkept, [removeUnkept]);

  async function choose(): Promise<ImportedVideo | null> {
    const file = await files
      .pick()
      .catch(() => setStatus({ kind: 'copyFailed', name: '' }));
    if (!file) return null;

    const { name, sizeBytes } = file;
    const showProgress = (copiedBytes: number): void =>
      setStatus({ kind: 'copying', name, copiedBytes, sizeBytes });
    removeUnkept();
    showProgress(0);

    const copying = dispatch(importVideo(file, filmId, showProgress));
    unkept.current = copying;
    const outcome = await copying;
    const isAbandoned = unkept.current !== copying;
    if (isAbandoned) return null;
    setStatus({ ...outcome, name });
    return outcome.kind === 'imported' ? outcome : null;
  }

  return {
    status,
    choose,
    keepIf(saving) {
      const copy = unkept.current;
      unkept.current = saving.then(isSaved => (isSaved ? null : copy));
      return saving;
    },
    discard() {
      removeUnkept();
      setStatus(null);
    },
  };
}
