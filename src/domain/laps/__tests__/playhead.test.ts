import {
  classifyStep,
  expectSeek,
  newPlayhead,
  type Playhead,
  setMoving,
} from '../playhead';

/** At position 0 and time 0, long after any seek. */
function playing({ speed = 1, slackUsedMs = 0, isMoving = true } = {}) {
  return { ...newPlayhead(0, speed, slackUsedMs), isMoving, staleUntilMs: 0 };
}

const paused = () => playing({ isMoving: false });

function kindsOf(
  playhead: Playhead,
  updates: [positionMs: number, nowMs: number][],
) {
  return updates.map(([positionMs, nowMs]) => {
    const step = classifyStep(playhead, { positionMs, nowMs });
    playhead =
      step.kind === 'ignored'
        ? step.playhead
        : { ...step.playhead, positionMs };
    return step.kind;
  });
}

/** The updates for so much film, a quarter of a second apart, all arriving at once. */
function bunch(filmMs: number, nowMs: number) {
  return Array.from({ length: filmMs / 250 }, (_, at): [number, number] => [
    (at + 1) * 250,
    nowMs,
  ]);
}

it('takes ten minutes with no update as played, when ten minutes have passed', () => {
  expect(kindsOf(playing(), [[600_000, 600_000]])).toEqual(['played']);
});

it('allows for the speed', () => {
  expect(kindsOf(playing({ speed: 1.5 }), [[15_000, 10_000]])).toEqual([
    'played',
  ]);
});

it('takes 10 s of film in a quarter of a second as a jump', () => {
  expect(kindsOf(playing(), [[10_250, 250]])).toEqual(['jumped']);
});

it('takes a bunch of updates that are 6 s late as played', () => {
  expect(new Set(kindsOf(playing(), bunch(6000, 6000)))).toEqual(
    new Set(['played']),
  );
});

it('earns nothing from time spent paused', () => {
  expect(kindsOf(paused(), [[10_000, 60_000]])).toEqual(['jumped']);
});

it('does not let time in which the film stood still pay for a jump', () => {
  expect(
    kindsOf(playing(), [
      [100, 30_000],
      [10_000, 30_250],
    ]),
  ).toEqual(['played', 'jumped']);
});

it('earns nothing from time that ended in a jump back', () => {
  const kinds = kindsOf(playing(), [
    [5000, 5000],
    [1000, 30_000],
    [11_000, 30_250],
  ]);

  expect(kinds).toEqual(['played', 'jumped', 'jumped']);
});

it('grants its second of slack once, not at each update', () => {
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

describe('a late event', () => {
  it('leaves no credit from the 2 h before a pause was reported', () => {
    const report = { positionMs: 0, nowMs: 7_200_000 };

    expect(setMoving(playing(), false, report).creditMs).toBe(0);
  });

  it('lets the 30 s of updates behind a Play count as played', () => {
    const resumed = setMoving(paused(), true, {
      positionMs: 30_000,
      nowMs: 40_000,
    });

    expect(new Set(kindsOf(resumed, bunch(30_000, 40_000)))).toEqual(
      new Set(['played']),
    );
  });

  it('does not excuse a 5 s scrub that resumed the film', () => {
    const resumed = setMoving(paused(), true, {
      positionMs: 5000,
      nowMs: 40_000,
    });

    expect(kindsOf(resumed, [[5000, 40_000]])).toEqual(['jumped']);
  });
});

describe("after the app's own seek", () => {
  const sought = expectSeek({ ...playing(), positionMs: 5000 }, 0);

  it('drops a stale update, and plays on from the target', () => {
    expect(
      kindsOf(sought, [
        [90_000, 20],
        [5200, 250],
      ]),
    ).toEqual(['ignored', 'played']);
  });

  it('drops a stale update that a busy thread held up for 5 s', () => {
    expect(kindsOf(sought, [[90_000, 5000]])).toEqual(['ignored']);
  });

  it('keeps no credit from before it', () => {
    expect(
      expectSeek({ ...playing(), creditMs: 29_000 }, 30_000).creditMs,
    ).toBe(0);
  });

  it('believes a position that is still reported after 2 s', () => {
    expect(
      kindsOf(sought, [
        [90_000, 20],
        [92_000, 2020],
      ]),
    ).toEqual(['ignored', 'jumped']);
  });
});
