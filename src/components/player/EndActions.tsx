import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { earnsLap } from '../../domain/laps/session';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { undoSkip, watchMissed } from '../../stores/playback/controls';
import { startNextLap } from '../../stores/playback/lapPlayer';
import { selectShownViewing } from '../../stores/playback/selectors';
import { NextLapGuard } from '../film/NextLapGuard';
import { SkipNotice } from '../film/SkipNotice';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PlaybackErrorNotice } from './PlaybackErrorNotice';
import { useAudioTracks } from './useAudioTracks';

export function EndActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session, speed, durationMs } = useAppSelector(selectShownViewing);
  const track = useAudioTracks().current?.label;
  const isOpen = session.status === 'active';

  // The lap is earned and not yet written, so the only way on is to write it.
  if (earnsLap(session, durationMs)) return <PlaybackErrorNotice />;

  return (
    <>
      {session.status === 'void' && (
        <SkipNotice onUndo={() => dispatch(undoSkip())} />
      )}
      {isOpen ? (
        <Button
          icon="play"
          label={t('player.watchMissed')}
          onPress={() => dispatch(watchMissed())}
        />
      ) : (
        <Text type="small" colour="quiet" isCentred>
          {track
            ? t('player.end.keepsBoth', { speed, track })
            : t('player.end.keepsSpeed', { speed })}
        </Text>
      )}
      <NextLapGuard onStart={() => void dispatch(startNextLap())}>
        {button => (
          <Button
            {...button}
            tone={isOpen ? 'card' : 'gold'}
            icon={isOpen ? 'refresh' : 'play'}
          />
        )}
      </NextLapGuard>
    </>
  );
}
