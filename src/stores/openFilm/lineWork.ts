import type { Mastery } from '../../domain/lines/mastery';
import type { Trim } from '../../domain/lines/trim';
import type { Note } from '../../domain/note';
import { updateLine } from '../../services/database/lines';
import { deleteNote, upsertNote } from '../../services/database/notes';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { masteryChanged, noteDeleted, noteSaved, trimChanged } from './slice';

export function setMastery(lineId: string, mastery: Mastery): AsyncThunk {
  return async dispatch => {
    if (await dispatch(tryWriting(db => updateLine(db, lineId, { mastery })))) {
      dispatch(masteryChanged({ lineId, mastery }));
    }
  };
}

export function setTrim(lineId: string, trim: Trim): AsyncThunk {
  return async dispatch => {
    if (await dispatch(tryWriting(db => updateLine(db, lineId, { trim })))) {
      dispatch(trimChanged({ lineId, trim }));
    }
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
