import { mean } from '../../utils/statistics';
import { lengthOf, overlapOf, type Span } from '../span';
import { MAX_SPOKEN_MS } from './cue';
import { retime } from './timing';

const MIN_OVERLAP = 0.4;
/** More cues than this at once are an effect, and pairing them all would take quadratic time. */
const MAX_AT_ONCE = 50;

const MIN_PAIRED_SHARE = 0.25;
const MIN_CUES_TO_RULE_OUT_CHANCE = 20;
/** Shifts that put a track out of step, to see how well it fits by chance. */
const WRONG_OFFSETS_MS = [-19_300, -8_700, 11_100, 23_900];
const MIN_GAIN_OVER_CHANCE = 1.25;

type Side = 'english' | 'native';

interface IndexedCue extends Span {
  side: Side;
  index: number;
}

/**
 * For each English cue, the indexes of the native cues that overlap it by at
 * least 40% of the shorter of the two, in order. A watermark pairs with no dialogue.
 */
export function alignCues(english: Span[], native: Span[]): number[][] {
  const partners = english.map((): number[] => []);
  const cues = [
    ...indexCues(english, 'english'),
    ...indexCues(native, 'native'),
  ];
  const showing: Record<Side, IndexedCue[]> = { english: [], native: [] };

  // Each cue is compared only with those still on screen when it starts.
  for (const cue of cues.sort((a, b) => a.startMs - b.startMs)) {
    const isStillShowing = (earlier: Span): boolean =>
      earlier.endMs > cue.startMs;
    showing.english = showing.english.filter(isStillShowing);
    showing.native = showing.native.filter(isStillShowing);
    if (showing[cue.side].length === MAX_AT_ONCE) continue;
    showing[cue.side].push(cue);

    const isEnglish = cue.side === 'english';
    for (const other of isEnglish ? showing.native : showing.english) {
      if (!overlapsEnough(cue, other)) continue;
      if (isEnglish) partners[cue.index]?.push(other.index);
      else partners[other.index]?.push(cue.index);
    }
  }
  return partners.map(indexes => indexes.sort((a, b) => a - b));
}

/**
 * Whether the tracks pair with almost nothing, or no better than by chance:
 * in a talkative film, most cues overlap something even in the wrong file.
 */
export function pairsPoorly(english: Span[], native: Span[]): boolean {
  const shares = pairedShares(english, native);
  if (Math.max(shares.english, shares.native) < MIN_PAIRED_SHARE) return true;
  if (Math.min(english.length, native.length) < MIN_CUES_TO_RULE_OUT_CHANCE)
    return false;

  const chanceScores = WRONG_OFFSETS_MS.map(offsetMs =>
    overlapScore(english, retime(native, { rate: 1, offsetMs })),
  );
  return (
    overlapScore(english, native) < mean(chanceScores) * MIN_GAIN_OVER_CHANCE
  );
}

/** The share of each track's cues that have a partner in the other. */
export function pairedShares(
  english: Span[],
  native: Span[],
): Record<Side, number> {
  const paired = alignCues(english, native).filter(
    indexes => indexes.length > 0,
  );
  return {
    english: paired.length / Math.max(1, english.length),
    native: new Set(paired.flat()).size / Math.max(1, native.length),
  };
}

/** The sum of each pair's squared intersection over union, so a loose pair adds little. */
function overlapScore(english: Span[], native: Span[]): number {
  let score = 0;
  alignCues(english, native).forEach((partners, at) => {
    for (const partner of partners) {
      const a = english[at];
      const b = native[partner];
      if (a && b)
        score +=
          (overlapOf(a, b) / (lengthOf(a) + lengthOf(b) - overlapOf(a, b))) **
          2;
    }
  });
  return score;
}

function indexCues(cues: Span[], side: Side): IndexedCue[] {
  return cues.map(({ startMs, endMs }, index) => ({
    startMs,
    endMs,
    side,
    index,
  }));
}

function overlapsEnough(a: Span, b: Span): boolean {
  const shorterMs = Math.min(lengthOf(a), lengthOf(b));
  const longerMs = Math.max(lengthOf(a), lengthOf(b));
  const wholeMs = longerMs > MAX_SPOKEN_MS ? longerMs : shorterMs;
  return overlapOf(a, b) / wholeMs >= MIN_OVERLAP;
}
