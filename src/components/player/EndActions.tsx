import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { earnsLap } from '../../domain/laps/session';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { undoSkip } from '../../stores/playback/controls';
import { startNextLap } from '../../stores/playback/lapPlayer';
import { selectShownViewing } from '../../stores/playback/selectors';
import { SkipNotice } from '../film/SkipNotice';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { OpenLapActions } from './OpenLapActions';
import { TroubleNotice } from './TroubleNotice';
import { useAudioTracks } from './useAudioTracks';

export function EndActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session, speed, durationMs } = useAppSelector(selectShownViewing);
  const track = useAudioTracks().current?.label;

  // The lap is earned and not yet written, so the only way on is to write it.
  if (earnsLap(session, durationMs)) return <TroubleNotice />;
  if (session.status === 'active') return <OpenLapActions />;

  return (
    <>
      {session.status === 'void' && (
        <SkipNotice onUndo={() => dispatch(undoSkip())} />
      )}
      <Text type="small" colour="quiet" isCentred>
        {track
          ? t('player.end.keepsBoth', { speed, track })
          : t('player.end.keepsSpeed', { speed })}
      </Text>
      <Button
        icon="play"
        label={t('film.startNextLap')}
        onPress={() => void dispatch(startNextLap())}
      />
    </>
  );
}
