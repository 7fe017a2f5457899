import type { Line } from '../../domain/lines/lines';
import { useLineSpan } from './useLineSpan';
import { useSound } from './useSound';

/** Draws nothing. It has a line's waveform ready before the learner gets there. */
export function PrepareLine({ line }: { line: Line }): null {
  useSound(useLineSpan(line));
  return null;
}
