import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { restartFilm } from '../../stores/library/changeFilm';
import { selectFilmId } from '../../stores/openFilm/selectors';
import { Button } from '../ui/Button';
import { MinutesLeftNotice } from './MinutesLeftNotice';
import { NextLapGuard } from './NextLapGuard';
import { SkipNotice } from './SkipNotice';
import { useLapSummary } from './useLapSummary';

interface Props {
  onPlay(): void;
  onUndoSkip(): void;
}

/** Film home's main action, under whatever the learner should know about the lap. */
export function LapAction({ onPlay, onUndoSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filmId = useAppSelector(selectFilmId);
  const { status, hasStarted, percent, minutesLeft } = useLapSummary();

  async function restartAndPlay(): Promise<void> {
    if (await dispatch(restartFilm(filmId))) onPlay();
  }

  return (
    <>
      {status === 'void' && <SkipNotice onUndo={onUndoSkip} />}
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
