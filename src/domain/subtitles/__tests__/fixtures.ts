import type { Cue } from '../cue';
import { type ParsedSubtitles, readSubtitles } from '../readSubtitles';

export function cue(startMs: number, endMs: number, text = 'Hello.'): Cue {
  return { startMs, endMs, text };
}

/** One cue every three seconds. */
export function cuesSaying(...texts: string[]): Cue[] {
  return texts.map((text, at) => cue(at * 3000, at * 3000 + 2000, text));
}

export function read(...lines: string[]): ParsedSubtitles {
  return readSubtitles(Buffer.from(lines.join('\n')));
}

export function textsOf(cues: Cue[] = []): string[] {
  return cues.map(({ text }) => text);
}

function randomFrom(seed: number): (below: number) => number {
  let state = seed;
  return below => {
    state = (state * 48_271) % 2_147_483_647;
    return state % below;
  };
}

/** Uneven dialogue that starts 100 s in. Each seed gives another film. */
export function film(cueCount: number, seed = 1): Cue[] {
  const random = randomFrom(seed);
  let endMs = 100_000;
  return Array.from({ length: cueCount }, (_, at) => {
    const startMs = endMs + random(random(5) === 0 ? 12_000 : 600);
    endMs = startMs + 800 + random(3500);
    return cue(startMs, endMs, `Line ${at}`);
  });
}

/** Long lines with short pauses between them, and no scene without talk. */
export function lecture(cueCount: number): Cue[] {
  const random = randomFrom(1);
  let endMs = 0;
  return Array.from({ length: cueCount }, () => {
    const startMs = endMs + 100 + random(3800);
    endMs = startMs + 1000 + random(3000);
    return cue(startMs, endMs, 'And so on. '.repeat(7));
  });
}

/** A fifth of the cues are gone, and every time is up to 200 ms out. */
export function timedBySomeoneElse(cues: Cue[]): Cue[] {
  const random = randomFrom(7);
  const loosely = (ms: number): number => ms + random(401) - 200;
  return cues
    .filter(() => random(5) > 0)
    .map(({ startMs, endMs, text }) =>
      cue(loosely(startMs), loosely(endMs), text),
    );
}
