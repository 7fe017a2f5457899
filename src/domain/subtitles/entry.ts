import type { Span } from '../span';

/** A cue as its file has it, before anything is checked or tidied. */
export interface Entry {
  start: string;
  end: string;
  markup: string;
}

const TIME = /^(-?)(?:(\d{1,3}):)?(\d{1,3}):(\d{1,3})(?:[,.:](\d*))?$/;
const TIME_WITHOUT_COLONS = /^(-?)(\d\d?)[,.](\d\d)[,.](\d\d)[,.](\d+)$/;

/** Null when a time is unreadable, or the cue would never be on screen. */
export function spanOf(entry: Entry): Span | null {
  const writtenStartMs = parseTime(entry.start);
  const endMs = parseTime(entry.end);
  if (writtenStartMs === null || endMs === null) return null;

  const startMs = Math.max(0, writtenStartMs);
  return endMs > startMs ? { startMs, endMs } : null;
}

function parseTime(written: string): number | null {
  const time = written.replace(/\s/g, '');
  const match = TIME.exec(time) ?? TIME_WITHOUT_COLONS.exec(time);
  if (!match) return null;

  const [, minus, hours = 0, minutes, seconds, fraction = 0] = match;
  const totalSeconds =
    (Number(hours) * 60 + Number(minutes)) * 60 +
    Number(`${seconds}.${fraction}`);
  return Math.round(totalSeconds * 1000) * (minus ? -1 : 1);
}
