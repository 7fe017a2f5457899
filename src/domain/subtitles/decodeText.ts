import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'jschardet';

const ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-8-sig',
  'utf-16',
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
];

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  return legacyHookDecode(bytes, encoding ?? 'utf-8');
}
