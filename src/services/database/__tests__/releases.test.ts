import { launchStore } from '../../../../test/films';
import { createPhone } from '../../../../test/phone';
import { selectLines } from '../../../stores/openFilm/selectors';
import { enterLine } from '../../../stores/shadowing/listening';
import firstRelease from './release-1.0.0.sql';

it('opens, whole, a library that release 1.0.0 stored', async () => {
  const phone = await createPhone();
  phone.database.exec(firstRelease);

  const store = await launchStore(phone);
  store.dispatch(enterLine('en:0'));
  await phone.pass(0);

  expect(selectLines(store.getState())).toMatchObject([
    { startMs: 2500, english: 'Is the bridge open?' },
  ]);
  expect(store.getState()).toMatchObject({
    library: { film: { film: { title: 'Low Tide' }, laps: [3] } },
    playback: {
      viewings: {
        film: {
          playhead: { positionMs: 30_000, speed: 1.25 },
          session: {
            coveredIntervals: [[0, 25_000]],
            forwardJumps: [[25_000, 30_000]],
          },
        },
      },
    },
    openFilm: {
      masteries: { 'en:0': 'almost' },
      trims: { 'en:0': { endMs: 250 } },
      notes: [{ lineId: 'en:0', text: 'Rises at the end.' }],
    },
    shadowing: {
      takes: [{ path: 'films/film/takes/take.m4a', peaks: [0.1, 0.4, 0.2] }],
    },
  });
});
