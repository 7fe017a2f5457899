import { delay } from './async';

const SLICE_MS = 10;

/**
 * Long work awaits the returned function between its steps. It gives the
 * thread away every few milliseconds, so that a loop's time updates get through.
 */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();

  return async () => {
    if (performance.now() - sliceStartMs < SLICE_MS) return;
    await delay(0);
    sliceStartMs = performance.now();
  };
}
