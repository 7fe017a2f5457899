/** What people pick in place of an SRT or ASS file. */
export type ForeignKind = 'archive' | 'webPage' | 'otherFormat';

const SIGNATURES: [start: string, kind: ForeignKind][] = [
  ['PK\x03\x04', 'archive'],
  ['Rar!\x1a', 'archive'],
  ['7z\xbc\xaf', 'archive'],
  ['\x1f\x8b', 'archive'], // gzip
  ['\xfd7zXZ', 'archive'],
  ['PG\x00', 'otherFormat'], // Blu-ray pictures
  ['\x00\x00\x01\xba', 'otherFormat'], // DVD pictures
];
const SIGNATURE_BYTES = 8;

const OPENINGS: [pattern: RegExp, kind: ForeignKind][] = [
  [/<(?:sami|tt|tt:tt|transcript|timedtext)[\s>]/i, 'otherFormat'],
  [
    /^(?:<[?!][^>]*>\s*)*<(?:!doctype html|html|head|body|script|meta)[\s>]/i,
    'webPage',
  ],
  [/^[{[]\d+[}\]][{[]\d*[}\]]/m, 'otherFormat'], // MicroDVD, MPL2
  [/^\d+:\d\d:\d\d(?:\.\d+,\d+:|:\D)/m, 'otherFormat'], // SubViewer, SBV, TMPlayer
  [/^\[\d+:\d\d[.:]\d+\]/m, 'otherFormat'], // LRC
  [/^(?:# VobSub|Scenarist_SCC)/, 'otherFormat'],
];
const OPENING_LENGTH = 2000;

export function kindBySignature(bytes: Uint8Array): ForeignKind | null {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([start]) => head.startsWith(start))?.[1] ?? null;
}

export function kindByOpening(text: string): ForeignKind | null {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  return OPENINGS.find(([pattern]) => pattern.test(opening))?.[1] ?? null;
}
