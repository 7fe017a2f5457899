import { ANALYSIS_RATE } from './speech';

/** Takes a signal block by block, and carries on where the last block ended. */
type Filter = (block: Float32Array) => Float32Array;

/** A second-order Butterworth filter. */
export function createFilter(
  kind: 'lowPass' | 'highPass',
  cornerHz: number,
): Filter {
  const k = Math.tan((Math.PI * cornerHz) / ANALYSIS_RATE);
  const a0 = 1 + Math.SQRT2 * k + k * k;
  const a1 = (2 * (k * k - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * k + k * k) / a0;
  const b0 = (kind === 'lowPass' ? k * k : 1) / a0;
  const b1 = (kind === 'lowPass' ? 2 : -2) * b0;
  let z1 = 0;
  let z2 = 0;

  return block =>
    block.map(input => {
      const output = b0 * input + z1;
      z1 = b1 * input - a1 * output + z2;
      z2 = b0 * input - a2 * output;
      return output;
    });
}
