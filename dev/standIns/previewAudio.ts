import type {
  DecodeAudio,
  Recorder,
  TakePlayer,
} from '../../src/services/audio/Audio';
import { phoneDecodeAudio } from '../../src/services/audio/phoneDecodeAudio';
import { createPhoneTakePlayer } from '../../src/services/audio/phoneTakePlayer';
import { createBrowserRecorder, describeTakeBlob } from './browserRecorder';
import { fakeClipWav } from './fakeClip';
import { createFakeRecorder } from './fakeRecorder';

export function createPreviewAudio(): {
  recorder: Recorder;
  takePlayer: TakePlayer;
  decodeAudio: DecodeAudio;
} {
  return {
    recorder: createPreviewRecorder(),
    takePlayer: createPhoneTakePlayer(),
    decodeAudio: phoneDecodeAudio,
  };
}

/** Uses the real microphone, or the fake recorder while the machine has none. */
function createPreviewRecorder(): Recorder {
  const real = createBrowserRecorder();
  const fake = createFakeRecorder(() => {
    const clip = new Blob([fakeClipWav()], { type: 'audio/wav' });
    return describeTakeBlob(URL.createObjectURL(clip));
  });
  const choose = async (): Promise<Recorder> =>
    (await hasMicrophone()) ? real : fake;
  let inUse = fake;

  return {
    requestPermission: async () => (await choose()).requestPermission(),
    async start(listener) {
      inUse = await choose();
      await inUse.start(listener);
    },
    stop: () => inUse.stop(),
  };
}

async function hasMicrophone(): Promise<boolean> {
  // Browsers offer devices only to localhost and HTTPS pages.
  if (!window.isSecureContext) return false;
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'audioinput');
}
