import { shallowEqual } from 'react-redux';

import type { Passage } from '../../domain/lines/passages';
import type { Span } from '../../domain/span';
import { useDevice } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { selectReference } from '../../stores/shadowing/selectors';
import { selectLoopSpan, selectSound, type Sound } from '../../stores/sounds';

/** The film's analysed sound for a span. Something else must load it. */
export function useSound(span: Span): Sound {
  const { system } = useDevice();
  return useAppSelector(
    state => selectSound(state, span, system),
    shallowEqual,
  );
}

export function useLoopSpan(passage: Passage): Span {
  return useAppSelector(state => selectLoopSpan(state, passage), shallowEqual);
}

export function useReference(passage: Passage): Span & { speed: number } {
  return useAppSelector(state => selectReference(state, passage), shallowEqual);
}
