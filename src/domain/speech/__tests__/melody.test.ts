import { melodyOf } from '../melody';
import type { Speech } from '../speech';

function speechOf(pitchHz: number[], voice: Speech['voice']): Speech {
  return {
    frameMs: 20,
    pitchHz,
    voice,
    levels: [],
    trebleDb: [],
    headroomDb: 40,
  };
}

it.each([100, 240])('counts semitones around a middle of %i Hz', hz => {
  const speech = speechOf([hz / 2, hz, 0, hz * 2], { startMs: 0, endMs: 80 });

  expect(melodyOf(speech)).toEqual([-12, 0, null, 12]);
});

it('leaves out the music before and after the voice', () => {
  const speech = speechOf([440, 440, 100, 440], { startMs: 40, endMs: 60 });

  expect(melodyOf(speech)).toEqual([null, null, 0, null]);
});

it('finds no melody in a hum', () => {
  expect(melodyOf(speechOf([120, 120], null))).toEqual([null, null]);
});
