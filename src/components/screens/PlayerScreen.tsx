import { useLayoutEffect, type ReactElement } from 'react';

import type { ScreenProps } from '../../core/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { undoSkip } from '../../stores/playback/controls';
import { closePlayer, openPlayer } from '../../stores/playback/lapPlayer';
import { AlwaysDark } from '../../theme/useTheme';
import { PlayerLayout } from '../player/PlayerLayout';

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => state.playback !== null);
  const undoesSkip = route.params?.undoesSkip;

  useLayoutEffect(() => {
    void dispatch(openPlayer());
    if (undoesSkip) dispatch(undoSkip());
    return () => dispatch(closePlayer());
  }, [dispatch, undoesSkip]);

  return <AlwaysDark value>{isOpen && <PlayerLayout />}</AlwaysDark>;
}
