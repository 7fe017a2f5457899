import type { ViewStyle } from 'react-native';

import { lengthOf, type Span } from '../../domain/span';
import { MARGIN_MS } from '../../domain/takes/waveform';

const TICK_STEPS_MS = [500, 1000, 2000, 5000, 10_000];
const MAX_TICK_STEP_MS = 20_000;
const MAX_TICK_STEPS = 7;

export interface Canvas {
  width: number;
  height: number;
  axisMs: number;
}

/** Round times from 0 to just past the longest voice. The last is the axis's length. */
export function axisTicksMs(longestMs: number): number[] {
  const neededMs = longestMs + 2 * MARGIN_MS;
  const stepMs =
    TICK_STEPS_MS.find(step => step * MAX_TICK_STEPS >= neededMs) ??
    MAX_TICK_STEP_MS;
  const length = Math.ceil(neededMs / stepMs) + 1;
  return Array.from({ length }, (_, index) => index * stepMs);
}

/** Lays a box over a span, on an axis whose left edge is at `originMs`. */
export function placeOnAxis(
  span: Span,
  originMs: number,
  axisMs: number,
): ViewStyle {
  return {
    position: 'absolute',
    left: `${((span.startMs - originMs) / axisMs) * 100}%`,
    width: `${(lengthOf(span) / axisMs) * 100}%`,
    height: '100%',
  };
}
