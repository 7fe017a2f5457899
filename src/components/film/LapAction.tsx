import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAppDispatch,
  useAppSelector,
  useLapSummary,
} from '../../hooks/store';
import { restartFilm } from '../../stores/library/changeFilm';
import { selectFilmId } from '../../stores/openFilm/selectors';
import { undoSkip } from '../../stores/playback/controls';
import { Button } from '../ui/Button';
import { MinutesLeftNotice } from './MinutesLeftNotice';
import { NextLapGuard } from './NextLapGuard';
import { SkipNotice } from './SkipNotice';

/** Film home's main action, under whatever the learner should know about the lap. */
export function LapAction({ onPlay }: { onPlay(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filmId = useAppSelector(selectFilmId);
  const { status, hasStarted, percent, minutesLeft } = useLapSummary();

  function undoAndPlay(): void {
    dispatch(undoSkip());
    onPlay();
  }

  async function restartAndPlay(): Promise<void> {
    if (await dispatch(restartFilm(filmId))) onPlay();
  }

  return (
    <>
      {status === 'void' && <SkipNotice onUndo={undoAndPlay} />}
      {minutesLeft > 0 && <MinutesLeftNotice minutes={minutesLeft} />}
      {status === 'active' ? (
        <Button
          icon="play"
          label={
            hasStarted ? t('film.continueAt', { percent }) : t('film.startLap')
          }
          onPress={onPlay}
        />
      ) : (
        <NextLapGuard onStart={restartAndPlay}>
          {button => <Button {...button} icon="play" />}
        </NextLapGuard>
      )}
    </>
  );
}
