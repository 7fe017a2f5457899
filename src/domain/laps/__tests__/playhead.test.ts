import {
  applySeek,
  applyTimeUpdate,
  newPlayhead,
  setPlaybackRate,
  type Playhead,
} from '../playhead';

/** Settled at position 0 and time 0. */
function playing({ playbackRate = 1, slackUsedMs = 0 } = {}) {
  return setPlaybackRate(
    { ...newPlayhead(0, slackUsedMs), settledAtMs: 0 },
    playbackRate,
    0,
  );
}

function kindsOf(
  playhead: Playhead,
  ticks: [positionMs: number, nowMs: number][],
) {
  return ticks.map(([positionMs, nowMs]) => {
    const step = applyTimeUpdate(playhead, positionMs, nowMs);
    playhead = step.playhead;
    return step.kind;
  });
}

it('takes ten minutes with no tick as played, when ten minutes have passed', () => {
  expect(kindsOf(playing(), [[600_000, 600_000]])).toEqual(['played']);
});

it('allows for the speed', () => {
  expect(kindsOf(playing({ playbackRate: 1.5 }), [[15_000, 10_000]])).toEqual([
    'played',
  ]);
});

it('takes 10 s of film in a quarter of a second as a jump', () => {
  expect(kindsOf(playing(), [[10_250, 250]])).toEqual(['jumped']);
});

it('takes a bunch of late ticks as played', () => {
  const kinds = kindsOf(playing(), [
    [2000, 6000],
    [4000, 6000],
    [6000, 6000],
  ]);

  expect(kinds).toEqual(['played', 'played', 'played']);
});

it('earns nothing from time spent paused', () => {
  expect(kindsOf(playing({ playbackRate: 0 }), [[10_000, 60_000]])).toEqual([
    'jumped',
  ]);
});

it('earns nothing from time in which the film stood still', () => {
  expect(
    kindsOf(playing(), [
      [0, 30_000],
      [10_000, 30_250],
    ]),
  ).toEqual(['none', 'jumped']);
});

it('earns nothing from time that ended in a jump back', () => {
  const kinds = kindsOf(playing(), [
    [5000, 5000],
    [1000, 30_000],
    [11_000, 30_250],
  ]);

  expect(kinds).toEqual(['played', 'jumped', 'jumped']);
});

it('grants its second of slack once, not at each tick', () => {
  const kinds = kindsOf(playing(), [
    [650, 250],
    [1300, 500],
    [1950, 750],
  ]);

  expect(kinds).toEqual(['played', 'played', 'jumped']);
});

it('grants no new slack after a restart', () => {
  expect(kindsOf(playing({ slackUsedMs: 800 }), [[650, 250]])).toEqual([
    'jumped',
  ]);
});

describe("after the app's own seek", () => {
  const sought = applySeek(playing(), 5000, 0);

  it('drops a stale tick, and plays on from the target', () => {
    expect(
      kindsOf(sought, [
        [90_000, 20],
        [5200, 250],
      ]),
    ).toEqual(['none', 'played']);
  });

  it('drops a stale tick that a busy thread held up for 5 s', () => {
    expect(kindsOf(sought, [[90_000, 5000]])).toEqual(['none']);
  });

  it('does not let time from before it pay for a stale tick', () => {
    const withTimeInHand = applyTimeUpdate(playing(), 1000, 30_000).playhead;

    expect(
      kindsOf(applySeek(withTimeInHand, 0, 30_000), [[20_000, 30_020]]),
    ).toEqual(['none']);
  });

  it('believes a position that is still reported after 2 s', () => {
    expect(
      kindsOf(sought, [
        [90_000, 20],
        [92_000, 2020],
      ]),
    ).toEqual(['none', 'jumped']);
  });
});
