import { act, screen, within } from '@testing-library/react-native';

import { FILM_MS } from '../../../../test/films';
import {
  choose,
  control,
  openFilmHome,
  openPlayer,
  phone,
  resize,
  restartApp,
  tap,
  wait,
} from '../../../../test/learner';

describe('subtitles', () => {
  it.each([
    [1, null],
    [2, '¿Está abierto el puente?'],
    [3, 'Is the bridge open?'],
    [4, 'Is the bridge open?'],
    [5, null],
  ])('at stage %d show %s', async (stage, text) => {
    await openFilmHome();
    await tap(new RegExp(`^Stage ${stage}`));
    await tap('Start lap');

    await wait(3000);

    const shown = within(screen.getByTestId('picture-frame')).queryByText(
      /\?$/,
    );
    expect(shown && shown.props.children.props.text).toBe(text);
  });

  it('loop their line when tapped', async () => {
    await openPlayer();
    await choose('Subtitles', 'Both');
    await wait(3000);

    await tap('Loop this line');
    await wait(4500);

    expect(screen.getByText('Looping · 3')).toBeOnTheScreen();
  });

  it('in English alone keep the translation out of the list', async () => {
    await openPlayer();

    await choose('Subtitles', 'English');

    expect(control('Then we walk. New')).toBeOnTheScreen();
  });

  it('in my language lead the list with that language', async () => {
    await openPlayer();

    await choose('Subtitles', 'My language');

    expect(control('Entonces caminamos. Then we walk. New')).toBeOnTheScreen();
  });

  it("when off, fold a tablet's panel too", async () => {
    await openPlayer();

    resize(1180, 820);

    expect(screen.queryByText('Then we walk.')).toBeNull();
    expect(control('Show lines')).toBeOnTheScreen();
  });

  it('when off, leave the list folded behind "Show lines"', async () => {
    await openPlayer();
    expect(screen.queryByText('Then we walk.')).toBeNull();

    await tap('Show lines');

    expect(screen.getByText('Then we walk.')).toBeOnTheScreen();
  });
});

describe.each(['ios', 'android'] as const)('audio tracks on %s', system => {
  const soundTracks = [
    { language: null },
    { language: 'fr' },
    { language: 'en' },
  ];

  it('start on the English one', async () => {
    await openPlayer({ system, video: { soundTracks } });

    expect(phone.player.audioTrackId).toBe('en:1');
  });

  it('start on the default English one, not on a commentary before it', async () => {
    const withCommentary = [
      { language: 'en', isDefault: false },
      { language: 'en' },
    ];

    await openPlayer({ system, video: { soundTracks: withCommentary } });

    expect(phone.player.audioTrackId).toBe('en:2');
  });

  it('survive a restart, with the speed', async () => {
    await openPlayer({ system, video: { soundTracks } });
    await choose('Audio track', /^Français/);
    await choose('Speed', '0.75×');
    await restartApp();
    await tap(/^Low Tide/);

    await tap(/^Continue lap/);

    expect(phone.player).toMatchObject({ audioTrackId: 'fr:1', speed: 0.75 });
  });
});

it('passes over a track that Android may play as silence', async () => {
  const soundTracks = [
    { language: 'en', codec: 'AC-3' as const },
    { language: 'en' },
  ];

  await openPlayer({ system: 'android', video: { soundTracks } });

  expect(phone.player.audioTrackId).toBe('en:2');
});

it('goes on with the same lap after the player fails and Retry is tapped', async () => {
  await openPlayer();
  await wait(40_000);
  act(() => phone.player.fail());
  await wait(5000);

  await tap('Retry');
  await wait(FILM_MS - 40_000);

  expect(screen.getByText('1 of 100')).toBeOnTheScreen();
});

it.each(['Pause', 'Audio only', 'Back'])(
  'keeps the screen awake until %s',
  async button => {
    await openPlayer();
    expect(phone.state.isAwake).toBe(true);

    await tap(button);

    expect(phone.state.isAwake).toBe(false);
  },
);

it('lets an iPhone show line buttons on its lock screen', async () => {
  await openPlayer({ system: 'ios' });
  await tap('Audio only');

  await tap('Lines');

  expect(phone.player.backgroundButtons).toBe('lines');
});
