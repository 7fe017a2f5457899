// An MP4 or MOV file is a tree of boxes. mediabunny reads them, but it forgives
// a file that is cut off and overlooks a trimmed ending, so those are read here.

import type { OpenFile } from '../files/FileStore';

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const SIZE_RUNS_TO_END = 0;
const SIZE_FOLLOWS_TYPE = 1;

/** The index, a fragment's index, and the picture and sound themselves. */
const ESSENTIAL_TYPES = ['moov', 'moof', 'mdat'];

/** Where the two versions of the movie header keep their fields. */
const SHORT_MOVIE_HEADER = { timescale: 12, duration: 16 };
const LONG_MOVIE_HEADER = { timescale: 20, duration: 24 };

/** `start` and `end` are the offsets of its contents in the file. */
interface Box {
  type: string;
  start: number;
  end: number;
}

/** The boxes directly inside a box, or else inside the file. */
export async function listBoxes(
  file: OpenFile,
  parent = { start: 0, end: file.sizeBytes },
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.start;
  while (offset + HEADER_BYTES <= parent.end) {
    const box = await readBox(file, offset);
    if (box.end < box.start) break;
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

export function isCutOff(file: OpenFile, boxes: Box[]): boolean {
  return (
    !findBox(boxes, 'moov') ||
    !findBox(boxes, 'mdat') ||
    boxes.some(
      ({ type, end }) => ESSENTIAL_TYPES.includes(type) && end > file.sizeBytes,
    )
  );
}

/** The length of the longest track of any kind, after edits, if the file says. */
export async function readEditedSeconds(
  file: OpenFile,
  boxes: Box[],
): Promise<number | null> {
  const index = findBox(boxes, 'moov');
  // In a fragmented file the header does not count the fragments.
  if (!index || findBox(boxes, 'moof')) return null;
  const header = findBox(await listBoxes(file, index), 'mvhd');
  if (!header) return null;

  const bytes = await file.read(header.start, header.end);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLong = view.getUint8(0) === 1;
  const fields = isLong ? LONG_MOVIE_HEADER : SHORT_MOVIE_HEADER;
  const ticks = isLong
    ? Number(view.getBigUint64(fields.duration))
    : view.getUint32(fields.duration);
  return ticks === 0 ? null : ticks / view.getUint32(fields.timescale);
}

async function readBox(file: OpenFile, offset: number): Promise<Box> {
  const header = new Uint8Array(LONG_HEADER_BYTES);
  const headerEnd = Math.min(offset + LONG_HEADER_BYTES, file.sizeBytes);
  header.set(await file.read(offset, headerEnd));
  const view = new DataView(header.buffer);
  const size = view.getUint32(0);
  const type = String.fromCharCode(
    ...header.subarray(TYPE_OFFSET, HEADER_BYTES),
  );

  if (size === SIZE_FOLLOWS_TYPE) {
    const longSize = Number(view.getBigUint64(HEADER_BYTES));
    return { type, start: offset + LONG_HEADER_BYTES, end: offset + longSize };
  }
  const end = size === SIZE_RUNS_TO_END ? file.sizeBytes : offset + size;
  return { type, start: offset + HEADER_BYTES, end };
}

function findBox(boxes: Box[], type: string): Box | undefined {
  return boxes.find(box => box.type === type);
}
