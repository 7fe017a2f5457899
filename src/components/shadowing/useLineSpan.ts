import { shallowEqual } from 'react-redux';

import type { Line } from '../../domain/lines/lines';
import type { Span } from '../../domain/span';
import { useAppSelector } from '../../hooks/store';
import { selectLineSpan } from '../../stores/openFilm/selectors';

export function useLineSpan(line: Line): Span {
  return useAppSelector(state => selectLineSpan(state, line), shallowEqual);
}
