// An MP4 or MOV file is a tree of boxes. mediabunny reads them, but it forgives
// a file that is cut off and overlooks most edits, so those are read here.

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

/** The same for the entries of an edit list, which follow its version and their count. */
const SHORT_EDIT = { bytes: 12, mediaTime: 4 };
const LONG_EDIT = { bytes: 20, mediaTime: 8 };
const FIRST_EDIT_OFFSET = 8;

/** `start` and `end` are the offsets of its contents in the file. */
export interface Box {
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
    !hasBox(boxes, 'moov') ||
    !hasBox(boxes, 'mdat') ||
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
  const [header] = await findNested(file, boxes, ['moov', 'mvhd']);
  // In a fragmented file the header does not count the fragments.
  if (!header || hasBox(boxes, 'moof')) return null;

  const view = await readContents(file, header);
  const isLong = view.getUint8(0) === 1;
  const fields = isLong ? LONG_MOVIE_HEADER : SHORT_MOVIE_HEADER;
  const ticks = isLong
    ? Number(view.getBigUint64(fields.duration))
    : view.getUint32(fields.duration);
  return ticks === 0 ? null : ticks / view.getUint32(fields.timescale);
}

/** Whether any track is put together from more than one piece of its media. */
export async function hasCuts(file: OpenFile, boxes: Box[]): Promise<boolean> {
  for (const list of await findNested(file, boxes, [
    'moov',
    'trak',
    'edts',
    'elst',
  ])) {
    const view = await readContents(file, list);
    const edit = view.getUint8(0) === 1 ? LONG_EDIT : SHORT_EDIT;
    // A negative media time marks an edit that only delays the track.
    const hasDelay =
      view.byteLength > FIRST_EDIT_OFFSET &&
      view.getInt32(FIRST_EDIT_OFFSET + edit.mediaTime) < 0;
    const editCount = Math.floor(
      (view.byteLength - FIRST_EDIT_OFFSET) / edit.bytes,
    );
    if (editCount > (hasDelay ? 2 : 1)) return true;
  }
  return false;
}

export function hasBox(boxes: Box[], type: string): boolean {
  return boxes.some(box => box.type === type);
}

async function findNested(
  file: OpenFile,
  boxes: Box[],
  [type, ...innerTypes]: string[],
): Promise<Box[]> {
  const found = boxes.filter(box => box.type === type);
  if (innerTypes.length === 0) return found;
  const children = await Promise.all(found.map(box => listBoxes(file, box)));
  return findNested(file, children.flat(), innerTypes);
}

async function readContents(file: OpenFile, box: Box): Promise<DataView> {
  const bytes = await file.read(box.start, box.end);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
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
