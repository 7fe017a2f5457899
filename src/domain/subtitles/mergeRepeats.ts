import { lengthOf } from '../span';
import type { Cue } from './cue';

/** A cue directly follows another if it starts within a frame of its end. */
const MAX_GAP_MS = 45;
const MAX_ROWS_ON_SCREEN = 10;
/** Subtitlers give even one spoken word this long. */
const MIN_READABLE_MS = 600;

/**
 * Rolling captions, word highlights and moving signs repeat a row in the cue
 * that directly follows. Keeps each such row once. The cues are in time order.
 */
export function mergeRepeats(cues: Cue[]): Cue[] {
  return chainsOfRepeats(cues)
    .flatMap(chain => (isDialogue(chain) ? chain : withoutRepeats(chain)))
    .sort((a, b) => a.startMs - b.startMs);
}

/** Other cues can come between the links of a chain, as dialogue does during a sign. */
function chainsOfRepeats(cues: Cue[]): Cue[][] {
  const chains: Cue[][] = [];
  const chainByRow = new Map<string, Cue[]>();
  for (const cue of cues) {
    const rows = cue.text.split('\n');
    let chain = chainByRow.get(rows[0] ?? '');
    if (!chain || countRepeatedRows(chain.at(-1), cue) === 0) {
      chain = [];
      chains.push(chain);
    }
    chain.push(cue);
    for (const row of rows) chainByRow.set(row, chain);
  }
  return chains;
}

/** People do say a thing twice. An effect repeats it more often, or faster. */
function isDialogue(chain: Cue[]): boolean {
  return (
    chain.length <= 2 && chain.every(cue => lengthOf(cue) >= MIN_READABLE_MS)
  );
}

function withoutRepeats(chain: Cue[]): Cue[] {
  const cues: Cue[] = [];
  chain.forEach((cue, at) => {
    const repeatedCount = countRepeatedRows(chain[at - 1], cue);
    const text = cue.text.split('\n').slice(repeatedCount).join('\n');
    const last = cues.at(-1);
    if (last && text === '') last.endMs = Math.max(last.endMs, cue.endMs);
    else cues.push({ ...cue, text });
  });
  return cues;
}

/** How many rows at the top of a cue were at the bottom of the one that it directly follows. */
function countRepeatedRows(previous: Cue | undefined, cue: Cue): number {
  if (!previous || Math.abs(cue.startMs - previous.endMs) > MAX_GAP_MS)
    return 0;

  const before = previous.text.split('\n');
  const rows = cue.text.split('\n');
  const most = Math.min(before.length, rows.length, MAX_ROWS_ON_SCREEN);
  for (let count = most; count > 0; count--) {
    if (before.slice(-count).every((row, at) => row === rows[at])) return count;
  }
  return 0;
}
