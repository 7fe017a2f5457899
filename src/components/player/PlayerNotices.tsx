import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/store';
import { selectPlayback } from '../../stores/playback/selectors';
import { LapNotice } from './LapNotice';
import { LoopBar } from './LoopBar';
import { TroubleNotice } from './TroubleNotice';

export function PlayerNotices(): ReactElement {
  const isLooping = useAppSelector(
    state => selectPlayback(state).loop !== null,
  );

  return (
    <>
      <TroubleNotice />
      {isLooping ? <LoopBar /> : <LapNotice />}
    </>
  );
}
