import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsRestarting } from '../../stores/openFilm/selectors';
import {
  closePlayer,
  openPlayer,
  setPlayerFocused,
} from '../../stores/playback/controls';
import { selectIsPlayerOpen } from '../../stores/playback/selectors';
import { AlwaysDark } from '../../theme/useTheme';
import { PlayerLayout } from '../player/PlayerLayout';

export function PlayerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOpen = useAppSelector(selectIsPlayerOpen);
  // A stage chosen an instant ago may not have its session yet.
  const mustWait = useAppSelector(selectIsRestarting) && !isOpen;

  useLayoutEffect(() => {
    if (mustWait) return;
    dispatch(openPlayer());
    return () => dispatch(closePlayer());
  }, [dispatch, mustWait]);

  useLayoutEffect(
    () => dispatch(setPlayerFocused(isFocused)),
    [dispatch, isFocused],
  );

  return <AlwaysDark value>{isOpen && <PlayerLayout />}</AlwaysDark>;
}
