import type { Note } from '../../domain/note';
import { deleteNote, upsertNote } from '../../services/database/notes';
import type { AsyncThunk } from '../store';
import { toastHidden, toastShown } from '../toast';
import { tryWriting } from '../trySaving';
import { noteDeleted, noteSaved } from './slice';

export function saveNote(note: Note): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const isSaved = await dispatch(tryWriting(db => upsertNote(db, note)));
    // Undo can be tapped after the learner has opened another film.
    if (isSaved && getState().openFilm.filmId === note.filmId) {
      dispatch(noteSaved(note));
    }
    return isSaved;
  };
}

export function removeNote(note: Note): AsyncThunk<boolean> {
  return async dispatch => {
    const isDeleted = await dispatch(tryWriting(db => deleteNote(db, note.id)));
    if (isDeleted) {
      dispatch(noteDeleted(note));
      dispatch(toastShown({ kind: 'noteDeleted', note }));
    }
    return isDeleted;
  };
}

/** The toast holds the only copy, so after a failure it offers Undo again. */
export function restoreNote(note: Note): AsyncThunk {
  return async dispatch => {
    const isSaved = await dispatch(saveNote(note));
    dispatch(
      isSaved ? toastHidden() : toastShown({ kind: 'saveFailed', note }),
    );
  };
}
