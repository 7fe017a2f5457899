import { standardised } from '../../utils/statistics';
import type { Moment } from './delivery';

/** Longer lines are thinned to this, so that the work has a ceiling. */
const MAX_POINTS = 150;
/** How far a syllable may be from its place, as a share of the line. */
const MAX_SHIFT = 0.15;
/** If stretching were free, any two lines could be made to look alike. */
const STRETCH_COST = 0.5;
const TREBLE_WEIGHT = 0.7;

export interface Pair {
  original: Moment;
  take: Moment;
}

interface Point {
  moment: Moment;
  loudness: number;
  treble: number;
}

/** The cheapest way to reach a pair from the start of both lines. */
interface Path extends Pair {
  cost: number;
  before: Path | undefined;
}

/**
 * Pairs the moments that sound alike, in order, by banded dynamic time warping.
 * Pitch has no say in it, or a wrong melody could be bent to fit.
 */
export function align(original: Moment[], take: Moment[]): Pair[] {
  const count = Math.min(MAX_POINTS, original.length);
  const reach = Math.ceil(count * MAX_SHIFT);
  const takePoints = pointsOf(take, count);
  let lastRow: Path[] = [];

  pointsOf(original, count).forEach((point, i) => {
    const row = new Array<Path>(count);
    const from = Math.max(0, i - reach);
    takePoints.slice(from, i + reach + 1).forEach((takePoint, offset) => {
      const j = from + offset;
      const inStep = lastRow[j - 1];
      const stretched = cheaperOf(lastRow[j], row[j - 1]);
      const stretchedCost = costOf(stretched) + STRETCH_COST;
      const isStretched = stretchedCost < costOf(inStep);
      const costSoFar = isStretched ? stretchedCost : (inStep?.cost ?? 0);
      row[j] = {
        original: point.moment,
        take: takePoint.moment,
        cost: costSoFar + distance(point, takePoint),
        before: isStretched ? stretched : inStep,
      };
    });
    lastRow = row;
  });
  return pairsAlong(lastRow.at(-1));
}

/** Evenly spread moments, on scales that no longer depend on pace, voice or microphone. */
function pointsOf(moments: Moment[], count: number): Point[] {
  const picked = Array.from({ length: count }).flatMap(
    (_, i) => moments[Math.floor(((i + 0.5) * moments.length) / count)] ?? [],
  );
  const loudness = standardised(picked.map(moment => moment.loudnessDb));
  const treble = standardised(picked.map(moment => moment.trebleDb));
  return picked.map((moment, i) => ({
    moment,
    loudness: loudness[i] ?? 0,
    treble: treble[i] ?? 0,
  }));
}

function distance(a: Point, b: Point): number {
  return (
    Math.abs(a.loudness - b.loudness) +
    TREBLE_WEIGHT * Math.abs(a.treble - b.treble)
  );
}

function costOf(path: Path | undefined): number {
  return path?.cost ?? Infinity;
}

function cheaperOf(a: Path | undefined, b: Path | undefined): Path | undefined {
  return costOf(a) < costOf(b) ? a : b;
}

function pairsAlong(end: Path | undefined): Pair[] {
  const pairs: Pair[] = [];
  for (let path = end; path; path = path.before) pairs.push(path);
  return pairs.reverse();
}
