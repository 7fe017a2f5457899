import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/store';
import { selectPlayback } from '../../stores/playback/selectors';
import { LapNotice } from './LapNotice';
import { LoopBar } from './LoopBar';
import { PlaybackErrorNotice } from './PlaybackErrorNotice';

export function PlayerNotices(): ReactElement {
  const isLooping = useAppSelector(
    state => selectPlayback(state).loop !== null,
  );

  return (
    <>
      <PlaybackErrorNotice />
      {isLooping ? <LoopBar /> : <LapNotice />}
    </>
  );
}
