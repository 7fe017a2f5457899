import { FAKE_CLIP_PEAKS, fakeClipSamples, fakeClipWav } from '../fakeClip';

it.each([4000, 8000])('is as loud as its peaks say at %d Hz', sampleRate => {
  const levels = fakeClipSamples(sampleRate).map(Math.abs);
  const at = (ms: number) => (ms * sampleRate) / 1000;

  expect(levels).toHaveLength(at(FAKE_CLIP_PEAKS.length * 50));
  FAKE_CLIP_PEAKS.forEach((peak, i) => {
    const middle = levels.subarray(at(i * 50 + 20), at(i * 50 + 30));
    expect(Math.max(...middle)).toBeCloseTo(peak, 1);
  });
});

it('writes the same sound as a 16 kHz WAV', () => {
  const wav = Buffer.from(fakeClipWav());
  const samples = fakeClipSamples(16_000);
  const errors = samples.map((sample, i) =>
    Math.abs(wav.readInt16LE(44 + i * 2) / 32_767 - sample),
  );

  expect(wav.toString('ascii', 8, 12)).toBe('WAVE');
  expect(wav.readUInt32LE(24)).toBe(16_000);
  expect(wav.readUInt32LE(40)).toBe(samples.length * 2);
  expect(errors.every(error => error < 0.0001)).toBe(true);
});
