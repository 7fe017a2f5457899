import type { Mastery } from '../../domain/lines/mastery';
import type { Trim } from '../../domain/lines/trim';
import { updateLine } from '../../services/database/lines';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { masteryChanged, trimChanged } from './slice';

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
