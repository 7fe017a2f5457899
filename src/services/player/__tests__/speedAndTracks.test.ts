import { pausedFilm, playingFilm, SYSTEMS } from './phone';

describe.each(SYSTEMS)('speed on %s', system => {
  it('changes at once while playing, and keeps the pitch', async () => {
    const { native, player } = await playingFilm(system);

    player.setSpeed(0.75);

    expect(native.playbackRate).toBe(0.75);
    expect(native.preservesPitch).toBe(true);
  });

  it('waits for play while paused', async () => {
    const { native, player } = await pausedFilm(system);

    player.setSpeed(1.5);
    await native.settle();
    expect(native.playing).toBe(false);

    player.play();
    expect(native.playbackRate).toBe(1.5);
  });

  it('is applied when the lock screen starts the film', async () => {
    const { native, player } = await pausedFilm(system);

    player.setSpeed(1.5);
    native.request(true);
    await native.settle();

    expect(native.playbackRate).toBe(1.5);
  });

  it('does not undo a pause that the phone has yet to make', async () => {
    const { native, player } = await playingFilm(system);

    player.pause();
    player.setSpeed(1.5);
    await native.settle();

    expect(native.playing).toBe(false);
  });

  it('does not undo a pause that the app has yet to hear of', async () => {
    const { native, player } = await playingFilm(system);

    native.request(false);
    player.setSpeed(1.5);
    await native.settle();

    expect(native.playing).toBe(false);
  });
});

describe.each(SYSTEMS)('audio tracks on %s', system => {
  it('finds the third English track by the same id', async () => {
    const { native, player } = await pausedFilm(system, 'twins.mp4');

    player.selectAudioTrack('en:3');

    expect(native.audibleTrack).toBe(3);
  });

  it('reaches the default track behind a commentary in the same language', async () => {
    const { native, player } = await pausedFilm(system, 'commentary.mp4');

    player.selectAudioTrack('en:2');

    expect(native.audibleTrack).toBe(1);
  });

  it('keeps the sound on when the id is unknown', async () => {
    const { native, player } = await pausedFilm(system);

    player.selectAudioTrack('fr:1');

    expect(native.audibleTrack).toBe(0);
  });
});

it.each([
  ['android', ['und:1', 'en:1', 'en:2', 'en:3']],
  ['ios', ['en:1', 'en:3']],
] as const)(
  'offers only the tracks that %s can choose',
  async (system, ids) => {
    const { events } = await pausedFilm(system, 'twins.mp4');

    expect(events).toMatchObject([{ audioTracks: ids.map(id => ({ id })) }]);
  },
);

it('restores the track, unseen, when iOS reloads the film itself', async () => {
  const { native, player, events } = await playingFilm('ios');
  player.selectAudioTrack('en:1');

  native.open(native.source);
  await native.settle();

  expect(native.audibleTrack).toBe(1);
  expect(events).toEqual([]);
});
