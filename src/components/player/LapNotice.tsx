import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lacksOnlyEnding, minutesToEnding } from '../../domain/laps/progress';
import { MAX_LAP_SPEED } from '../../domain/laps/session';
import { useAppDispatch, useViewing } from '../../hooks/store';
import {
  startNextLap,
  undoSkip,
  watchMissed,
} from '../../stores/playback/controls';
import { Notice } from '../common/Notice';
import { MinutesLeftNotice } from '../film/MinutesLeftNotice';
import { NextLapGuard } from '../film/NextLapGuard';
import { SkipNotice } from '../film/SkipNotice';
import { Chip } from '../ui/Chip';

/** Says that the lap is counted, or what keeps it from counting. */
export function LapNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session, playhead, durationMs } = useViewing();
  const { positionMs, speed } = playhead;
  const nextLap = (
    <NextLapGuard onStart={() => void dispatch(startNextLap())}>
      {button => <Chip {...button} />}
    </NextLapGuard>
  );

  if (session.status === 'void') {
    return (
      <SkipNotice onUndo={() => dispatch(undoSkip())}>{nextLap}</SkipNotice>
    );
  }
  if (session.status === 'counted') {
    return (
      <Notice
        icon="checkmark-circle"
        colour="teal"
        message={t('player.counted')}
      >
        {nextLap}
      </Notice>
    );
  }
  if (lacksOnlyEnding(session, durationMs)) {
    const minutes = minutesToEnding(positionMs, speed, durationMs);
    return minutes > 0 ? (
      <MinutesLeftNotice minutes={minutes} />
    ) : (
      <Notice
        icon="flag-outline"
        colour="coral"
        message={t('player.endingJumped')}
      >
        <Chip
          isGold
          label={t('player.watchMissed')}
          onPress={() => dispatch(watchMissed())}
        />
      </Notice>
    );
  }
  if (speed > MAX_LAP_SPEED) {
    return (
      <Notice
        icon="speedometer-outline"
        colour="coral"
        message={t('player.tooFast')}
      />
    );
  }
  return null;
}
