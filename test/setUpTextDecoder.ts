import { TextDecoder } from 'node:util';

// Under Node, @exodus/bytes takes the global decoder to know every encoding,
// and fails to load beside the UTF-8-only one that jest-expo installs.
Object.assign(globalThis, { TextDecoder });
