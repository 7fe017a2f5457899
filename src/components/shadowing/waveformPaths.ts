import { MARGIN_MS, type Waveform } from '../../domain/takes/waveform';
import { clamp } from '../../utils/clamp';
import { mean } from '../../utils/statistics';
import type { Canvas } from './TimeAxis';

export const BAR_WIDTH = 2.6;
const BAR_PITCH = 4.4;
/** Lifts quiet syllables, which the ear hears as louder than their amplitude. */
const LOUDNESS_CURVE = 0.7;

const SEMITONES_TO_EDGE = 7;
const MELODY_POINT_MS = 60;
/** The voice stops this long for a consonant without the tune breaking. */
const MAX_BRIDGED_GAP_MS = 200;

type Point = { timeMs: number; semitones: number };

/** All of a waveform's bars as one path, to be stroked with round caps. */
export function barsPath(waveform: Waveform, canvas: Canvas): string {
  const framesPerBar =
    (canvas.axisMs / waveform.frameMs / canvas.width) * BAR_PITCH;
  let path = '';

  for (let bar = 0; (bar + 1) * BAR_PITCH <= canvas.width; bar++) {
    const first = Math.floor(bar * framesPerBar);
    const end = Math.max(first + 1, Math.floor((bar + 1) * framesPerBar));
    if (first >= waveform.levels.length) break;

    const level = Math.min(1, Math.max(...waveform.levels.slice(first, end)));
    const length =
      level ** LOUDNESS_CURVE * (canvas.height - BAR_WIDTH - 0.2) + 0.1;
    const top = (canvas.height - length) / 2;
    path += `M${round((bar + 0.5) * BAR_PITCH)} ${round(top)}v${round(length)}`;
  }
  return path;
}

/** `stretch` lays one voice's melody over another's that is so many times as long. */
export function melodyPath(
  waveform: Waveform,
  canvas: Canvas,
  stretch = 1,
): string {
  function place({ timeMs, semitones }: Point): string {
    const stretchedMs = MARGIN_MS + (timeMs - MARGIN_MS) * stretch;
    const rise = clamp(semitones / SEMITONES_TO_EDGE, -1, 1);
    const y = canvas.height / 2 - rise * (canvas.height / 2 - BAR_WIDTH);
    return `${round((stretchedMs / canvas.axisMs) * canvas.width)} ${round(y)}`;
  }

  // Each point pulls a curve that runs between the midpoints on either side of it.
  const points = melodyPoints(waveform);
  return points
    .map((point, at) => {
      const [before, after] = [points[at - 1], points[at + 1]];
      if (!before || !areJoined(before, point)) return `M${place(point)}`;
      if (!after || !areJoined(point, after)) return `L${place(point)}`;
      return `Q${place(point)} ${place(midpoint(point, after))}`;
    })
    .join('');
}

function melodyPoints({ melody, frameMs }: Waveform): Point[] {
  const frames = Math.max(1, Math.round(MELODY_POINT_MS / frameMs));
  const points: Point[] = [];

  for (let first = 0; first < melody.length; first += frames) {
    const voiced = melody
      .slice(first, first + frames)
      .filter(pitch => pitch !== null);
    if (voiced.length === 0) continue;
    points.push({
      timeMs: (first + frames / 2) * frameMs,
      semitones: mean(voiced),
    });
  }
  return points;
}

function areJoined(a: Point, b: Point): boolean {
  return b.timeMs - a.timeMs <= MAX_BRIDGED_GAP_MS;
}

function midpoint(a: Point, b: Point): Point {
  return {
    timeMs: (a.timeMs + b.timeMs) / 2,
    semitones: (a.semitones + b.semitones) / 2,
  };
}

function round(length: number): string {
  return length.toFixed(1);
}
