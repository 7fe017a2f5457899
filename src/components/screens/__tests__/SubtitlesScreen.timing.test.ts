import { fireEvent, screen } from '@testing-library/react-native';

import {
  type FilmOptions,
  numberedLines,
  type Script,
  srt,
  storeFilm,
} from '../../../../test/films';
import { filmSound } from '../../../../test/filmSound';
import {
  control,
  openApp,
  openFilmHome,
  openShadowing,
  phone,
  pick,
  recordTake,
  restartApp,
  setUpPhone,
  slowDown,
  tap,
  wait,
} from '../../../../test/learner';
import { FIRST_LINE } from '../../../../test/voices';
import { readSubtitles } from '../../../domain/subtitles/readSubtitles';

describe('by hand, the timing', () => {
  async function openSubtitles(options?: FilmOptions) {
    await openFilmHome(options);
    await tap('Manage subtitles');
  }

  it('moves in tenths of a second, and the preview follows', async () => {
    await openSubtitles();

    await tap('English: later');

    expect(screen.getByText('+0.1 s')).toBeOnTheScreen();
    expect(phone.practicePlayer.seeks.at(-1).toMs).toBe(1100);
  });

  it('speeds up while the button is held', async () => {
    await openSubtitles();

    fireEvent(control('English: later'), 'longPress');
    for (let repeat = 0; repeat < 20; repeat++) await wait(100);
    fireEvent(control('English: later'), 'pressOut');
    await wait(1000);

    expect(screen.getByText('+6.0 s')).toBeOnTheScreen();
  });

  it('is set by one tap on hearing a line that is subtitled 6 s late', async () => {
    await openSubtitles({
      english: [[26, 28, 'Mind the tide.']],
      native: null,
    });
    await wait(20_300 - phone.practicePlayer.positionMs);

    await tap('Tap when you hear this line');

    expect(screen.getByText('−6.0 s')).toBeOnTheScreen();
  });

  it('takes a line away from the film that its take was recorded to, and the take follows', async () => {
    await openShadowing({
      english: [[8, 10, 'Is the bridge open?']],
      native: null,
    });
    await recordTake(FIRST_LINE);
    for (const button of ['Back', 'Back', 'Manage subtitles'])
      await tap(button);
    await wait(2300 - phone.practicePlayer.positionMs);

    await tap('Tap when you hear this line');
    for (const button of ['Back', 'Sentences', /^Is the bridge/])
      await tap(button);
    await wait(1000);

    expect(screen.getByLabelText('Rhythm, 3 of 3')).toBeOnTheScreen();
  });

  it('is stretched from 25 to 23.976 fps by "Drifts early"', async () => {
    await openSubtitles({ native: null });

    await tap('Drifts early');
    await restartApp();
    await tap(/^Low Tide/);
    await tap('Sentences');

    expect(control('Mind the tide. New')).toHaveTextContent(/^0:52/);
  });

  it('of a matched file can be undone, and the poor fit is then called out', async () => {
    await openSubtitles({ english: numberedLines(200), native: null });
    await pick(
      'Choose subtitles in my language',
      'es.srt',
      srt(numberedLines(200, { lateBy: 7 })),
    );
    expect(screen.getByText('−7.0 s')).toBeOnTheScreen();

    await tap('Undo');
    await wait(500);

    expect(screen.getByText(/^Few of these lines fit/)).toBeOnTheScreen();
  });
});

describe('English subtitles that are 7 s late', () => {
  const spoken: Script = Array.from({ length: 90 }, (_, index) => {
    const start = 5 + index * 6 + 2 * Math.sin(index ** 2);
    return [start, start + 1.5, `Line number ${index + 1}.`];
  });
  const late: Script = spoken.map(([start, end, text]) => [
    start + 7,
    end + 7,
    text,
  ]);
  const shifts = () =>
    screen
      .getAllByText(/^[+−]?\d+\.\d s$/)
      .map(text => text.props.children.replace(/\s/, ' '));
  const stallDecoderOnce = () =>
    phone.services.decodeAudio.mockReturnValueOnce(new Promise(() => {}));

  async function openSubtitles() {
    await tap(/^Low Tide/);
    await tap('Manage subtitles');
  }

  beforeEach(async () => {
    await setUpPhone();
    const { cues } = readSubtitles(srt(spoken));
    phone.state.filmSound = (_, span) => filmSound(cues, span);
    await storeFilm(phone, {
      video: { durationMs: 600_000 },
      english: [[1, 3, 'Previously.'], ...late],
      native: spoken,
    });
    await openApp();
  });

  it('are fitted with no tap, and a native file that was right stays as it is', async () => {
    await openSubtitles();

    expect(screen.getByText("Fitted to the film's sound.")).toBeOnTheScreen();
    expect(shifts()).toEqual(['−7.0 s', '0.0 s']);
  });

  it('stay as written after Undo, even after a restart', async () => {
    await openSubtitles();

    await tap('Undo');
    await restartApp();
    await openSubtitles();

    expect(shifts()[0]).toBe('0.0 s');
  });

  it('are fitted again on request', async () => {
    await openSubtitles();
    await tap('Undo');

    await tap('Fit to sound');

    expect(shifts()[0]).toBe('−7.0 s');
  });

  it('show the progress of the fit, which a restart takes up again', async () => {
    stallDecoderOnce();
    await openSubtitles();
    expect(
      screen.getByRole('progressbar', { name: /^Fitting/ }),
    ).toBeOnTheScreen();

    await restartApp();
    await openSubtitles();

    expect(shifts()[0]).toBe('−7.0 s');
  });

  it('keep a timing that the learner sets while the fit runs', async () => {
    slowDown('open', 1000);
    await openSubtitles();

    await tap('English: earlier');
    await wait(3000);

    expect(shifts()[0]).toBe('−0.1 s');
  });

  it('close Shadowing if the fit moves its line out of the film', async () => {
    slowDown('open', 1000);
    for (const button of [/^Low Tide/, 'Sentences', /^Previously/])
      await tap(button);

    await wait(20_000);

    expect(screen.getByText('0 of 90 mastered')).toBeOnTheScreen();
  });

  it('are read with rests between excerpts while a lap plays', async () => {
    slowDown('open', 1000);
    await tap(/^Low Tide/);

    await tap('Start lap');
    await wait(2000);

    expect(phone.services.decodeAudio).toHaveBeenCalledTimes(5);
  });
});
