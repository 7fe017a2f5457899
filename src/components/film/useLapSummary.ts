import { shallowEqual } from 'react-redux';

import {
  coveragePercent,
  hasProgressToLose,
  lacksOnlyEnding,
  minutesToEnding,
} from '../../domain/laps/progress';
import type { LapSession } from '../../domain/laps/session';
import { useAppSelector } from '../../hooks/store';
import { selectOpenEntry } from '../../stores/openFilm/selectors';

interface LapSummary extends Pick<LapSession, 'status' | 'stage'> {
  percent: number;
  hasStarted: boolean;
  hasProgressToLose: boolean;
  /** 0 unless the ending is all that the lap still lacks. */
  minutesLeft: number;
}

/** The open film's session, in terms coarse enough that most saves redraw nothing. */
export function useLapSummary(): LapSummary {
  return useAppSelector(state => {
    const { film, session } = selectOpenEntry(state);
    const { durationMs, lastPositionMs, speed } = film;
    return {
      status: session.status,
      stage: session.stage,
      percent: coveragePercent(session, durationMs),
      hasStarted: lastPositionMs > 0 || session.coveredIntervals.length > 0,
      hasProgressToLose: hasProgressToLose(session, durationMs),
      minutesLeft: lacksOnlyEnding(session, durationMs)
        ? minutesToEnding(lastPositionMs, speed, durationMs)
        : 0,
    };
  }, shallowEqual);
}
