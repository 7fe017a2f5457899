import { useLayoutEffect, type ReactElement } from 'react';

import type { ScreenProps } from '../../core/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsRestarting } from '../../stores/openFilm/selectors';
import { undoSkip } from '../../stores/playback/controls';
import { closePlayer, openPlayer } from '../../stores/playback/lapPlayer';
import { AlwaysDark } from '../../theme/useTheme';
import { PlayerLayout } from '../player/PlayerLayout';

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => state.playback !== null);
  // A stage chosen an instant ago may not have its session yet.
  const mustWait = useAppSelector(
    state => !state.playback && selectIsRestarting(state),
  );
  const undoesSkip = route.params?.undoesSkip;

  useLayoutEffect(() => {
    if (mustWait) return;
    void dispatch(openPlayer());
    if (undoesSkip) dispatch(undoSkip());
    return () => dispatch(closePlayer());
  }, [dispatch, mustWait, undoesSkip]);

  return <AlwaysDark value>{isOpen && <PlayerLayout />}</AlwaysDark>;
}
