import { buildLines } from '../lines';
import { trackOf } from './trackOf';

const FILM_MS = 60_000;

const linesOf = (english, native = null) =>
  buildLines({ english, native }, FILM_MS);

it('joins the native cues that overlap a line', () => {
  const [line] = linesOf(
    trackOf('en', [[1, 5, 'Wait here,\nplease.']]),
    trackOf('es', [
      [1, 3, 'Espera aquí,'],
      [3, 5, 'por favor.'],
    ]),
  );

  expect(line).toMatchObject({
    english: 'Wait here, please.',
    native: 'Espera aquí, por favor.',
  });
});

it('puts a native cue with no partner in time order, on its own', () => {
  const lines = linesOf(
    trackOf('en', [
      [1, 2, 'One.'],
      [9, 10, 'Two.'],
    ]),
    trackOf('es', [[5, 6, 'Salida']]),
  );

  expect(lines.map(line => [line.english, line.native])).toEqual([
    ['One.', ''],
    ['', 'Salida'],
    ['Two.', ''],
  ]);
});

it('leaves out a sound caption, without renumbering the lines after it', () => {
  const lines = linesOf(
    trackOf('en', [
      [1, 2, '[door slams]'],
      [3, 4, 'Who is it?'],
    ]),
  );

  expect(lines).toMatchObject([{ id: 'en:1', english: 'Who is it?' }]);
});

it('ends a line with the film', () => {
  expect(linesOf(trackOf('en', [[58, 63, 'Goodbye.']]))).toMatchObject([
    { endMs: FILM_MS },
  ]);
});

it('leaves out a line that starts after the film', () => {
  expect(linesOf(trackOf('en', [[61, 63, 'Too late.']]))).toEqual([]);
});

it('gives each speaker a row', () => {
  const [line] = linesOf(trackOf('en', [[1, 3, '- Coming?\n- In a\nminute.']]));

  expect(line.english).toBe('- Coming?\n- In a minute.');
});

it('keeps a film-long credit out of the lines and their translations', () => {
  const lines = linesOf(
    trackOf('en', [
      [10, 12, 'Now.'],
      [20, 22, 'Go.'],
    ]),
    trackOf('es', [
      [0, 600, 'Traducido por el equipo'],
      [10, 12, 'Ahora.'],
      [20, 22, 'Vete.'],
    ]),
  );

  expect(lines.map(line => line.native)).toEqual(['Ahora.', 'Vete.']);
});

it('moves each track by its own timing', () => {
  const lines = linesOf(
    trackOf('en', [[10, 12, 'Now.']], { rate: 1.5, offsetMs: 2000 }),
    trackOf('es', [[24, 27, 'Ahora.']], { rate: 1, offsetMs: -7000 }),
  );

  expect(lines).toMatchObject([
    { startMs: 17_000, endMs: 20_000, native: 'Ahora.' },
  ]);
});

it("leaves out a subtitler's 9 ms credit", () => {
  expect(linesOf(trackOf('en', [[0, 0.009, 'Subtitles by the crew']]))).toEqual(
    [],
  );
});
