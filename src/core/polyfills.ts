// First, or Expo would install its own globals over the one below.
import 'expo';
import 'intl-pluralrules';

import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's decoder knows only UTF-8, and jschardet tries the others through this global.
// With Metro's inline requires on, @exodus/bytes would load late, find itself here and recurse.
Object.assign(globalThis, { TextDecoder });
