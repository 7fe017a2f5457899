import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { coveragePercent, hasProgressToLose } from '../../domain/laps/progress';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { watchMissed } from '../../stores/playback/controls';
import { startNextLap } from '../../stores/playback/lapPlayer';
import { selectShownViewing } from '../../stores/playback/selectors';
import { Dialog } from '../common/Dialog';
import { Button } from '../ui/Button';

/** At the film's end with a lap that can still be finished. */
export function OpenLapActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session, durationMs } = useAppSelector(selectShownViewing);
  const [isAsking, setIsAsking] = useState(false);
  const startOver = (): void => void dispatch(startNextLap());

  return (
    <>
      <Button
        icon="play"
        label={t('player.watchMissed')}
        onPress={() => dispatch(watchMissed())}
      />
      <Button
        tone="card"
        icon="refresh"
        label={t('film.startNextLap')}
        onPress={
          hasProgressToLose(session, durationMs)
            ? () => setIsAsking(true)
            : startOver
        }
      />
      {isAsking && (
        <Dialog
          title={t('player.end.giveUpQuestion')}
          body={t('film.lapEnds', {
            percent: coveragePercent(session, durationMs),
          })}
          confirmLabel={t('film.startNextLap')}
          onConfirm={startOver}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
