import { launchStore } from '../../../../test/films';
import { makeVideo } from '../../../../test/makeVideo';
import { createPhone } from '../../../../test/phone';
import { FIRST_LINE } from '../../../../test/voices';
import { afterUndo } from '../../../domain/laps/viewing';
import {
  selectCues,
  selectFilm,
  selectLines,
  selectOpenEntry,
  selectTracks,
} from '../../../stores/openFilm/selectors';
import { selectViewing } from '../../../stores/playback/selectors';
import { enterLine } from '../../../stores/shadowing/listening';
import {
  selectPassage,
  selectPracticeSpan,
} from '../../../stores/shadowing/selectors';
import { loadPassageSound, selectSound } from '../../../stores/sounds';
import firstRelease from './release-1.0.0.sql';
import secondRelease from './release-1.1.0.sql';

async function open(...scripts: string[]) {
  const phone = await createPhone();
  scripts.forEach(phone.database.exec);
  await phone.files.write('films/film/video/v.mp4', await makeVideo());
  await phone.files.write(
    'films/film/takes/take.m4a',
    new Uint8Array(FIRST_LINE.slice().buffer),
  );

  const store = await launchStore(phone);
  store.dispatch(enterLine('en:0'));
  await store.dispatch(
    loadPassageSound(selectPassage(store.getState()), () => true),
  );
  await phone.advance(0);
  return store.getState();
}

describe.each([
  ['1.0.0', firstRelease],
  ['1.1.0', secondRelease],
])('a library that release %s stored', (_, script) => {
  it('keeps its laps, and the one under way', async () => {
    const state = await open(script);

    expect(selectOpenEntry(state)).toMatchObject({
      film: { title: 'Low Tide' },
      laps: [3],
    });
    expect(selectViewing(state)).toMatchObject({
      playhead: { positionMs: 30_000, speed: 1.25 },
      session: {
        coveredIntervals: [[0, 25_000]],
        forwardJumps: [[25_000, 30_000]],
      },
    });
  });

  it('keeps its lines, with their timing and trim', async () => {
    const state = await open(script);

    expect(selectLines(state)).toMatchObject([
      { english: 'Is the bridge open?' },
    ]);
    expect(selectPracticeSpan(state)).toEqual({
      startMs: expect.closeTo(2100, -2.3),
      endMs: 4750,
    });
  });

  it('keeps its mastery, notes and takes', async () => {
    expect(await open(script)).toMatchObject({
      openFilm: {
        masteries: { 'en:0': 'almost' },
        notes: [{ lineId: 'en:0', text: 'Rises at the end.' }],
      },
      shadowing: {
        takes: [{ path: 'films/film/takes/take.m4a', peaks: [0.1, 0.4, 0.2] }],
      },
    });
  });
});

describe('from release 1.0.0', () => {
  it('a take belongs to its whole line at 1x', async () => {
    expect((await open(firstRelease)).shadowing.takes).toMatchObject([
      { span: null, speed: 1 },
    ]);
  });

  it('both caches are rebuilt', async () => {
    const state = await open(
      firstRelease,
      `update takes set speech = '{"voice":null}';
       insert into sounds values ('film', '0:2500-4750', '{"voice":null}')`,
    );

    expect(state.shadowing.takes[0].speech.voice).not.toBeNull();
    expect(selectSound(state, selectPracticeSpan(state), 'ios')).toMatchObject({
      speech: { voice: { startMs: expect.any(Number) } },
    });
  });

  it('a film gets its still and its shape', async () => {
    expect(selectFilm(await open(firstRelease))).toMatchObject({
      stillPath: expect.stringContaining('/still/'),
      aspectRatio: 16 / 9,
    });
  });

  it('a native file, timed against the English one, stays where it was in the film', async () => {
    const state = await open(
      firstRelease,
      `insert into subtitle_files values ('es', 'film', 'es.srt', 'es.srt', 'es', 'srt', '{"rate":0.96,"offsetMs":-7600}', 1);
       insert into cues values ('es:0', 'es', 0, 10000, 12000, '¿Está abierto?');
       update films set native_subtitle_id = 'es'`,
    );

    expect(selectCues(state).native).toMatchObject([{ startMs: 2500 }]);
  });

  it('a file with its own timing is not fitted unasked', async () => {
    const state = await open(
      firstRelease,
      `update subtitle_files set timing = '{"rate":1,"offsetMs":0}'`,
    );

    expect(selectTracks(state).english.syncStatus).toBe('unchecked');
  });

  it('a void lap can still be undone', async () => {
    const state = await open(
      firstRelease,
      "update lap_sessions set status = 'void', voiding_jump = '[30000,90000]' where id = 'second'",
    );

    expect(afterUndo(selectViewing(state)).session.status).toBe('active');
  });
});

it('keeps what release 1.1.0 added', async () => {
  const state = await open(secondRelease);

  expect(selectFilm(state)).toMatchObject({
    subtitleMode: 'none',
    isAudioOnly: true,
    shadowingOptions: { hasGap: true, speed: 0.75 },
  });
  expect(selectTracks(state).english.syncStatus).toBe('fitted');
  expect(state.shadowing.takes).toMatchObject([
    { span: { startMs: 2500, endMs: 3300 }, speed: 0.75 },
  ]);
});
