import { nanoid } from '@reduxjs/toolkit';

import type { Take } from '../../domain/takes/take';
import type { RecordedSound } from '../../services/audio/Audio';
import {
  deleteTake,
  insertTake,
  listTakesOfLines,
  updateTakeSpeech,
} from '../../services/database/takes';
import { filePath } from '../../services/files/paths';
import { logError } from '../../utils/logError';
import { deleteFiles } from '../files';
import type { AsyncThunk } from '../store';
import { toastShown } from '../toast';
import { tryWriting } from '../trySaving';
import { selectSentence } from './selectors';
import {
  takeAdded,
  takeAnalysed,
  takeAnalysisFailed,
  takeDeleted,
  takesLoaded,
} from './slice';

type NewTake = RecordedSound &
  Pick<Take, 'lineId' | 'span' | 'speed' | 'peaks'> & { filmId: string };

export function loadTakes(lineId: string): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    const lineIds = selectSentence(getState(), lineId).lines.map(
      ({ id }) => id,
    );
    const takes = await repository.read(db => listTakesOfLines(db, lineIds));
    dispatch(takesLoaded({ lineId, takes }));

    // Newest first, since that is the one on screen.
    for (const take of [...takes].reverse()) {
      if (!take.speech) await dispatch(analyseTake(take));
    }
  };
}

export function saveTake({
  file,
  filmId,
  ...recorded
}: NewTake): AsyncThunk<boolean> {
  return async (dispatch, _, { files, repository, orphanCleanup }) => {
    const id = nanoid();
    const path = filePath(filmId, 'takes', { id, name: file.name });
    const createdAt = new Date().toISOString();
    const take: Take = { ...recorded, id, path, speech: null, createdAt };

    try {
      await orphanCleanup;
      await files.importFile(file, path);
      await repository.write(db => insertTake(db, take));
    } catch (error) {
      logError('Saving a take', error);
      dispatch(toastShown({ kind: 'takeNotSaved' }));
      await dispatch(deleteFiles([path]));
      return false;
    }
    dispatch(takeAdded(take));
    void dispatch(analyseTake(take));
    return true;
  };
}

export function removeTake(take: Take): AsyncThunk {
  return async dispatch => {
    if (await dispatch(tryWriting(db => deleteTake(db, take.id)))) {
      dispatch(takeDeleted(take.id));
      await dispatch(deleteFiles([take.path]));
    }
  };
}

function analyseTake({ id, path }: Take): AsyncThunk {
  return async (dispatch, _, { analyser, repository }) => {
    try {
      const speech = await analyser.analyseTake(path);
      dispatch(takeAnalysed({ id, speech }));
      await repository.write(db => updateTakeSpeech(db, id, speech));
    } catch (error) {
      logError('Analysing a take', error);
      // The take still plays and shows its peaks. Its line's next visit tries again.
      dispatch(takeAnalysisFailed(id));
    }
  };
}
