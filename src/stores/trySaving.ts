import type { Db } from '../services/database/repository';
import type { AsyncThunk } from './store';
import { toastShown } from './toast';

/** Resolves to whether the work succeeded, and tells the learner if it did not. */
export function trySaving(work: () => Promise<void>): AsyncThunk<boolean> {
  return async dispatch => {
    try {
      await work();
      return true;
    } catch {
      dispatch(toastShown({ kind: 'saveFailed' }));
      return false;
    }
  };
}

export function tryWriting(
  change: (db: Db) => Promise<void>,
): AsyncThunk<boolean> {
  return (dispatch, _, { repository }) =>
    dispatch(trySaving(() => repository.write(change)));
}
