import type { SubtitleFile, SubtitleSlot } from '../../domain/lines/tracks';
import { updateSubtitleFile } from '../../services/database/subtitles';
import { required } from '../../utils/required';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { loadContents } from './openFilm';
import { selectTracks } from './selectors';
import { trackChanged } from './slice';

export function adjustTrack(
  slot: SubtitleSlot,
  changes: Partial<Pick<SubtitleFile, 'language' | 'timing' | 'isMatched'>>,
): AsyncThunk {
  return async (dispatch, getState) => {
    const before = required(selectTracks(getState())[slot], 'track to adjust');
    const track = { ...before, ...changes };

    // Shown before it is saved, since a quick second tap steps on from here.
    dispatch(trackChanged({ slot, track }));
    if (!(await dispatch(tryWriting(db => updateSubtitleFile(db, track))))) {
      await dispatch(loadContents());
    }
  };
}
