import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

const ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'gb18030',
  'big5hkscs',
  'euc_kr',
  'shift_jis_2004',
  'cp1250',
  'cp1251',
  'cp1252',
  'cp1253',
  'cp1254',
  'cp1255',
  'cp1256',
  'tis-620',
];

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    // Embedded fonts can put megabytes of ASCII before the first accent.
    maxBytes: Math.max(1, bytes.length),
  });
  // The detector's `utf-16-le` is the decoder's `utf-16le`.
  return legacyHookDecode(bytes, encoding?.replace('16-', '16') ?? 'utf-8');
}

/** The detector spends seconds unpacking its models on its first call. */
export function warmUpDecoding(): void {
  decodeText(new TextEncoder().encode('Ready'));
}
