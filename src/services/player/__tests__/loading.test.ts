import {
  askAboutPicture,
  newPlayer,
  pausedFilm,
  playingFilm,
  SYSTEMS,
} from './phone';

const FERRY_LOADED = {
  type: 'loaded',
  audioTracks: [
    { id: 'de:1', language: 'de' },
    { id: 'en:1', language: 'en' },
  ],
};

describe.each(SYSTEMS)('loading on %s', system => {
  it('answers with one loaded event that names the tracks', async () => {
    const { events } = await pausedFilm(system);

    expect(events).toEqual([FERRY_LOADED]);
  });

  it('gives the lock screen a title, a caption and artwork', async () => {
    const { native } = await pausedFilm(system);

    expect(native.source?.metadata).toEqual({
      title: 'The Last Ferry',
      artist: 'Lap 1',
      artwork: 'file:///icon.png',
    });
  });

  it('loads a playing film again for the next lap, paused at 0', async () => {
    const { native, player, events, load } = await playingFilm(system);
    native.tick(5400);

    load('ferry.mp4', 'Lap 2');
    expect(player.readPositionMs()).toBe(0);
    await native.settle();

    expect(events).toEqual([FERRY_LOADED]);
    expect(native.playing).toBe(false);
    expect(native.source?.metadata).toMatchObject({ artist: 'Lap 2' });
  });

  it('does not take a late answer about the film before', async () => {
    const { native, events, load } = await playingFilm(system);
    native.open({ uri: 'twins.mp4' });

    load('ferry.mp4');
    await native.settle();

    expect(events).toEqual([FERRY_LOADED]);
  });

  it('keeps a load that comes straight after an unload', async () => {
    const { native, player, load } = await playingFilm(system);

    player.unload();
    load('twins.mp4');
    await native.settle();

    expect(native.source?.uri).toBe('twins.mp4');
  });

  it('answers only failed for a missing file, and loads on Retry', async () => {
    const { native, events, load } = await pausedFilm(system, 'missing.mp4');

    load('ferry.mp4');
    await native.settle();

    expect(events).toEqual([{ type: 'failed' }, FERRY_LOADED]);
  });

  it('fails when the library rejects the source', async () => {
    const { native, events, load } = await playingFilm(system);
    jest.spyOn(native, 'replaceAsync').mockRejectedValueOnce(new Error());

    load('ferry.mp4');
    await native.settle();

    expect(events).toEqual([{ type: 'failed' }]);
  });

  it('lets go of a film that fails, but remembers where it was', async () => {
    const { native, player, events } = await playingFilm(system);

    native.tick(61.5);
    native.setStatus('error');
    await native.settle();

    expect(events.at(-1)).toEqual({ type: 'failed' });
    expect(native.source).toBeNull();
    expect(player.readPositionMs()).toBe(61_500);
  });

  it('goes quiet on unload, though the phone reports the empty source', async () => {
    const { native, player, events } = await playingFilm(system);

    player.unload();
    await native.settle();

    expect(events).toEqual([]);
    expect(native).toMatchObject({
      source: null,
      playWhenReady: false,
      timeUpdateEventInterval: 0,
    });
  });

  it('releases the native player', async () => {
    const { native, player } = await playingFilm(system);

    player.release();

    expect(native.isReleased).toBe(true);
  });

  it.each([
    ['ferry.mp4', true],
    ['hevc.mp4', false],
    ['missing.mp4', false],
  ])('says whether it can show %s: %s', async (uri, canShow) => {
    const { native, answer } = askAboutPicture(system, uri);

    await native.settle();

    expect(await answer).toBe(canShow);
    expect(native.isReleased).toBe(true);
  });

  it('gives up on a picture that has not opened after 30 s', async () => {
    const { answer } = askAboutPicture(system, 'ferry.mp4');

    jest.advanceTimersByTime(30_000);

    expect(await answer).toBe(false);
  });
});

it('ignores the end that Android reports for a new, empty player', async () => {
  const { native, events, load } = newPlayer('android');

  load('ferry.mp4');
  await native.settle();

  expect(events).toEqual([FERRY_LOADED]);
});
