import { pausedFilm, playingFilm, SYSTEMS } from './phone';

describe.each(SYSTEMS)('motion on %s', system => {
  it('calls a stall buffering', async () => {
    const { native, states } = await playingFilm(system);

    native.stall();
    native.recover();
    await native.settle();

    expect(states()).toEqual(['buffering', 'playing']);
  });

  it('reports a pause that the app did not ask for', async () => {
    const { native, states } = await playingFilm(system);

    native.request(false);
    await native.settle();

    expect(states()).toEqual(['paused']);
  });

  it('reports a pause that comes during a stall', async () => {
    const { native, states } = await playingFilm(system);

    native.stall();
    native.request(false);
    native.recover();
    await native.settle();

    expect(states()).toEqual(['buffering', 'paused']);
  });

  it('pauses at the end, and stays paused through the next seek', async () => {
    const { native, player, events } = await playingFilm(system);

    native.reachEnd();
    await native.settle();
    player.seekTo(10_000);
    await native.settle();

    expect(events).toEqual([
      { type: 'ended' },
      { type: 'stateChange', state: 'paused' },
    ]);
    expect(player.readPositionMs()).toBe(10_000);
  });

  it('ticks in whole milliseconds without being asked to', async () => {
    const { native, events } = await playingFilm(system);

    native.tick(1.2346);
    await native.settle();

    expect(events).toEqual([{ type: 'timeUpdate', positionMs: 1235 }]);
  });

  it('keeps a 20 ms tick interval for the next film', async () => {
    const { native, player, load } = await pausedFilm(system);

    player.setUpdateInterval(20);
    player.unload();
    load('twins.mp4');

    expect(native.timeUpdateEventInterval).toBe(0.02);
  });

  it('frees the microphone 150 ms after the film has really stopped', async () => {
    const { native, player } = await playingFilm(system);
    const onFree = jest.fn();

    void player.releaseAudio().then(onFree);
    await jest.advanceTimersByTimeAsync(400);
    await native.settle();
    await jest.advanceTimersByTimeAsync(149);
    expect(onFree).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onFree).toHaveBeenCalled();
  });

  it.each([
    ['was paused already', pausedFilm, 150],
    ['never reports its pause', playingFilm, 1150],
  ])('frees the microphone when the film %s', async (_, start, waitMs) => {
    const { player } = await start(system);
    const onFree = jest.fn();

    void player.releaseAudio().then(onFree);
    await jest.advanceTimersByTimeAsync(waitMs);

    expect(onFree).toHaveBeenCalled();
  });
});

describe('motion on Android alone', () => {
  it('does not call the halt of a seek a pause', async () => {
    const { native, player, states } = await playingFilm('android');

    player.seekTo(30_000);
    await native.settle();

    expect(states()).toEqual(['buffering', 'playing']);
  });

  it('stays paused when told to play at the end', async () => {
    const { native, player, states } = await playingFilm('android');
    native.reachEnd();
    await native.settle();

    player.play();
    await native.settle();

    expect(states()).toEqual(['paused']);
    expect(native.playWhenReady).toBe(false);
  });

  it('plays when the lock screen rewinds from the end', async () => {
    const { native, states } = await playingFilm('android');
    native.reachEnd();
    await native.settle();

    native.stall();
    native.request(true);
    await native.settle();
    native.recover();
    await native.settle();

    expect(states()).toEqual(['paused', 'buffering', 'playing']);
  });
});
