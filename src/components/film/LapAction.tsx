import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAppDispatch,
  useAppSelector,
  useLapSummary,
} from '../../hooks/store';
import { restartFilm } from '../../stores/library/changeFilm';
import { selectEntry } from '../../stores/library/selectors';
import { undoSkip } from '../../stores/playback/controls';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import type { TouchableProps } from '../ui/Touchable';

interface Props {
  filmId: string;
  onPlay(): void;
}

/** Starts or continues the film's lap, under whatever the learner should know about it. */
export function LapAction({ filmId, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLaps = useAppSelector(
    state => selectEntry(state, filmId).laps.length > 0,
  );
  const { status, hasStarted, percent, minutesLeft } = useLapSummary(filmId);

  function undoAndPlay(): void {
    onPlay();
    dispatch(undoSkip());
  }

  async function restartAndPlay(): Promise<void> {
    if (await dispatch(restartFilm(filmId))) onPlay();
  }

  return (
    <>
      {!hasLaps && !hasStarted && (
        <Text
          type="small"
          colour="quiet"
          isCentred
          maxFontSizeMultiplier={1.15}
        >
          {t('film.lapRule')}
        </Text>
      )}
      {status === 'void' && <SkipNotice onUndo={undoAndPlay} />}
      {minutesLeft !== null && <MinutesLeftNotice minutes={minutesLeft} />}
      {status === 'active' ? (
        <Button
          icon="play"
          label={
            hasStarted ? t('film.continueAt', { percent }) : t('film.startLap')
          }
          onPress={onPlay}
        />
      ) : (
        <NextLapGuard filmId={filmId} onStart={restartAndPlay}>
          {button => <Button {...button} icon="play" />}
        </NextLapGuard>
      )}
    </>
  );
}

export function SkipNotice({
  onUndo,
  children,
}: PropsWithChildren<{ onUndo(): void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="play-forward-outline"
      colour="coral"
      message={t('player.skipped')}
    >
      <Chip isGold label={t('common.undo')} onPress={onUndo} />
      {children}
    </Notice>
  );
}

export function MinutesLeftNotice({
  minutes,
}: {
  minutes: number;
}): ReactElement {
  const { t } = useTranslation();
  const message = t('player.minutesLeft', { count: minutes });
  return <Notice icon="flag-outline" colour="teal" message={message} />;
}

interface GuardProps {
  /** The open film, unless another is named. */
  filmId?: string;
  onStart(): void;
  children(button: TouchableProps): ReactElement;
}

/** "Start next lap", which asks first while the lap before it could still be saved. */
export function NextLapGuard({
  filmId,
  onStart,
  children,
}: GuardProps): ReactElement {
  const { t } = useTranslation();
  const { hasProgressToLose, percent } = useLapSummary(filmId);
  const [isAsking, setIsAsking] = useState(false);
  const label = t('film.startNextLap');

  function start(): void {
    setIsAsking(false);
    onStart();
  }

  return (
    <>
      {children({
        label,
        onPress: hasProgressToLose ? () => setIsAsking(true) : start,
      })}
      {isAsking && (
        <Dialog
          title={t('player.end.giveUpQuestion')}
          body={t('film.lapEnds', { percent })}
          confirmLabel={label}
          onConfirm={start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
