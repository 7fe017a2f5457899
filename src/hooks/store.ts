import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import type { Viewing } from '../domain/laps/viewing';
import {
  type LapSummary,
  selectLapSummary,
  selectViewing,
} from '../stores/playback/selectors';
import type { AppDispatch, RootState } from '../stores/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The open film's viewing. It redraws once a second of film, or when the lap's state changes. */
export function useViewingEachSecond(): Viewing {
  return useAppSelector(selectViewing, (a, b) =>
    shallowEqual(roundViewing(a), roundViewing(b)),
  );
}

/** The open film's lap, unless another film is named. */
export function useLapSummary(filmId?: string): LapSummary {
  return useAppSelector(state => selectLapSummary(state, filmId), shallowEqual);
}

function roundViewing({ session, playhead }: Viewing): unknown[] {
  const second = Math.floor(playhead.positionMs / 1000);
  return [
    second,
    playhead.speed,
    session.id,
    session.status,
    session.playedIntoEnding,
  ];
}
