import type { Db } from '../services/database/repository';
import { logError } from '../utils/logError';
import type { AsyncThunk } from './store';
import { failureResolved, toastShown } from './toast';

/** Resolves to whether the work succeeded, and tells the learner if it did not. */
export function trySaving(work: () => Promise<void>): AsyncThunk<boolean> {
  return async dispatch => {
    try {
      await work();
      dispatch(failureResolved('saveFailed'));
      return true;
    } catch (error) {
      logError('Saving', error);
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
