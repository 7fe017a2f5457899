import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/store';
import { selectPlayer } from '../../stores/playback/selectors';
import { LapNotice } from './LapNotice';
import { LoopBar } from './LoopBar';
import { PlaybackErrorNotice } from './PlaybackErrorNotice';

export function PlayerNotices(): ReactElement {
  const isLooping = useAppSelector(state => selectPlayer(state).loop !== null);

  return (
    <>
      <PlaybackErrorNotice />
      {isLooping ? <LoopBar /> : <LapNotice />}
    </>
  );
}
