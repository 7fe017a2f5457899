import type { Line } from '../../domain/lines/lines';
import type { Mastery } from '../../domain/lines/mastery';
import type { Trim } from '../../domain/lines/trim';
import type { Note } from '../../domain/note';
import { updateLines } from '../../services/database/lines';
import { deleteNote, upsertNote } from '../../services/database/notes';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { masteryChanged, noteDeleted, noteSaved, trimChanged } from './slice';

export function setMastery(lines: Line[], mastery: Mastery): AsyncThunk {
  return async dispatch => {
    const lineIds = lines.map(line => line.id);
    const isSaved = await dispatch(
      tryWriting(db => updateLines(db, lineIds, { mastery })),
    );
    if (isSaved) dispatch(masteryChanged({ lineIds, mastery }));
  };
}

/** Shown before it is saved, since a quick second tap steps on from here. */
export function changeTrim({ id: lineId }: Line, changes: Trim): AsyncThunk {
  return async (dispatch, getState) => {
    const trim = { ...getState().openFilm.trims[lineId], ...changes };
    dispatch(trimChanged({ lineId, trim }));
    await dispatch(tryWriting(db => updateLines(db, [lineId], { trim })));
  };
}

export function saveNote(note: Note): AsyncThunk<boolean> {
  return async dispatch => {
    const isSaved = await dispatch(tryWriting(db => upsertNote(db, note)));
    if (isSaved) dispatch(noteSaved(note));
    return isSaved;
  };
}

export function removeNote(note: Note): AsyncThunk<boolean> {
  return async dispatch => {
    const isDeleted = await dispatch(tryWriting(db => deleteNote(db, note.id)));
    if (isDeleted) dispatch(noteDeleted(note));
    return isDeleted;
  };
}
