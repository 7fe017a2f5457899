import { useEffect } from 'react';

import type { Span } from '../../domain/span';
import { useDevice } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectSound, type Sound } from '../../stores/shadowing/selectors';
import { loadSound } from '../../stores/shadowing/sounds';

/** The film's analysed sound for a span, loading it if need be. */
export function useSound(span: Span): Sound {
  const dispatch = useAppDispatch();
  const { system } = useDevice();
  const { startMs, endMs } = span;

  useEffect(() => {
    let isWanted = true;
    void dispatch(loadSound({ startMs, endMs }, () => isWanted));
    return () => {
      isWanted = false;
    };
  }, [dispatch, startMs, endMs]);

  return useAppSelector(state => selectSound(state, span, system));
}
