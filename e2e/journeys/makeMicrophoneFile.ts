import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fakeClipWav } from '../../dev/standIns/fakeClip';

/** What Chromium's fake microphone hears. */
export const MICROPHONE_FILE = join(tmpdir(), 'hundredfold-microphone.wav');

export default function makeMicrophoneFile() {
  writeFileSync(MICROPHONE_FILE, fakeClipWav());
}
