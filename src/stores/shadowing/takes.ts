import { nanoid } from '@reduxjs/toolkit';

import { masteryOf } from '../../domain/lines/mastery';
import type { Take } from '../../domain/takes/take';
import type { RecordedSound } from '../../services/audio/Audio';
import {
  deleteTake,
  insertTake,
  listTakesOfLine,
  updateTakeSpeech,
} from '../../services/database/takes';
import { filePath } from '../../services/files/paths';
import { deleteFiles } from '../files';
import { setMastery } from '../openFilm/lineWork';
import { selectMasteries } from '../openFilm/selectors';
import type { AsyncThunk } from '../store';
import { toastShown } from '../toast';
import { tryWriting } from '../trySaving';
import { stopPlaying } from './listening';
import {
  takeAdded,
  takeAnalysed,
  takeDeleted,
  takeNotAnalysed,
  takesLoaded,
} from './slice';

type NewTake = RecordedSound &
  Pick<Take, 'lineId' | 'peaks'> & { filmId: string };

export function loadTakes(lineId: string): AsyncThunk {
  return async (dispatch, _, { repository }) => {
    const takes = await repository.read(db => listTakesOfLine(db, lineId));
    dispatch(takesLoaded({ lineId, takes }));
    for (const take of takes) {
      if (!take.speech) await dispatch(analyseTake(take));
    }
  };
}

export function saveTake({ file, filmId, ...recorded }: NewTake): AsyncThunk {
  return async (dispatch, getState, { files, repository, orphanCleanup }) => {
    const id = nanoid();
    const path = filePath(filmId, 'takes', { id, name: file.name });
    const createdAt = new Date().toISOString();
    const take: Take = { ...recorded, id, path, speech: null, createdAt };
    const startsPractice =
      !getState().shadowing.takes?.length &&
      masteryOf(selectMasteries(getState()), take.lineId) === 'new';

    try {
      await orphanCleanup;
      await files.importFile(file, path);
      await repository.write(db => insertTake(db, take));
    } catch {
      dispatch(toastShown({ kind: 'takeNotSaved' }));
      return dispatch(deleteFiles([path]));
    }
    dispatch(takeAdded(take));
    void dispatch(analyseTake(take));
    if (startsPractice) await dispatch(setMastery(take.lineId, 'practising'));
  };
}

export function removeTake(take: Take): AsyncThunk {
  return async dispatch => {
    dispatch(stopPlaying());
    if (await dispatch(tryWriting(db => deleteTake(db, take.id)))) {
      dispatch(takeDeleted(take.id));
      await dispatch(deleteFiles([take.path]));
    }
  };
}

function analyseTake({ id, path }: Take): AsyncThunk {
  return async (dispatch, _, { analyser, repository }) => {
    try {
      const speech = await analyser.ofTake(path);
      dispatch(takeAnalysed({ id, speech }));
      await repository.write(db => updateTakeSpeech(db, id, speech));
    } catch {
      // The take still plays and shows its peaks. Its line's next visit tries again.
      dispatch(takeNotAnalysed(id));
    }
  };
}
