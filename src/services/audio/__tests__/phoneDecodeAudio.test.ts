import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { AudioManager } from 'react-native-audio-api';

import { phoneDecodeAudio } from '../phoneDecodeAudio';

// Not a jest.fn, which would itself keep every input alive.
let mockDecode: (input: ArrayBuffer, sampleRate: number) => Promise<unknown>;

jest.mock('react-native-audio-api', () => ({
  AudioManager: { disableSessionManagement: jest.fn() },
  decodeAudioData: (input: ArrayBuffer, sampleRate: number) =>
    mockDecode(input, sampleRate),
}));

const BYTES = Uint8Array.of(1, 2, 3, 4);

const soundOf = (...channels: number[][]) => ({
  numberOfChannels: channels.length,
  getChannelData: (index: number) => Float32Array.from(channels[index] ?? []),
});

async function decoded(...channels: number[][]) {
  mockDecode = async () => soundOf(...channels);
  return (await phoneDecodeAudio(BYTES, 8000)).map(channel => [...channel]);
}

async function collectGarbage(): Promise<void> {
  await new Promise(resolve => setTimeout(resolve, 0));
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

it('gives every channel, in order', async () => {
  expect(await decoded([1, 0], [0.5, -0.5])).toEqual([
    [1, 0],
    [0.5, -0.5],
  ]);
});

it('decodes only the bytes in view, at the rate asked for', async () => {
  const decode = jest.fn().mockResolvedValue(soundOf([0]));
  mockDecode = (input, sampleRate) =>
    decode([...new Uint8Array(input)], sampleRate);
  await phoneDecodeAudio(BYTES.subarray(1, 3), 4000);

  expect(decode).toHaveBeenCalledWith([2, 3], 4000);
});

it('keeps its input alive while the decoder reads it', async () => {
  let pointer: WeakRef<ArrayBuffer> | undefined;
  mockDecode = input => {
    pointer = new WeakRef(input);
    return new Promise(() => {});
  };
  void phoneDecodeAudio(BYTES, 8000);
  await collectGarbage();

  expect(pointer?.deref()?.byteLength).toBe(4);
});

it('rejects a sound that cannot be decoded', async () => {
  mockDecode = () => Promise.reject(new Error('Decoder not found'));

  await expect(phoneDecodeAudio(BYTES, 8000)).rejects.toThrow(
    'Decoder not found',
  );
});

it('tells the library once to leave the iOS audio session alone', async () => {
  await decoded([0]);
  await decoded([0]);

  expect(AudioManager.disableSessionManagement).toHaveBeenCalledTimes(1);
});
