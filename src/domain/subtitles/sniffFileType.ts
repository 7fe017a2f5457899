/** What people pick in place of an SRT or ASS file. */
export type UnsupportedType = 'archive' | 'webPage' | 'otherFormat';

const SIGNATURES: [start: string, type: UnsupportedType][] = [
  ['PK\x03\x04', 'archive'],
  ['Rar!\x1a', 'archive'],
  ['7z\xbc\xaf', 'archive'],
  ['\x1f\x8b', 'archive'], // gzip
  ['\xfd7zXZ', 'archive'],
  ['PG\x00', 'otherFormat'], // Blu-ray pictures
  ['\x00\x00\x01\xba', 'otherFormat'], // DVD pictures
];
const SIGNATURE_BYTES = 8;

const TEXT_PATTERNS: [pattern: RegExp, type: UnsupportedType][] = [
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
const HEAD_CHARACTERS = 2000;

export function sniffBinaryType(bytes: Uint8Array): UnsupportedType | null {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([start]) => head.startsWith(start))?.[1] ?? null;
}

export function sniffTextType(text: string): UnsupportedType | null {
  const head = text.trimStart().slice(0, HEAD_CHARACTERS);
  return TEXT_PATTERNS.find(([pattern]) => pattern.test(head))?.[1] ?? null;
}
