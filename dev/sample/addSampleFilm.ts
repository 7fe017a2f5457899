import { Asset } from 'expo-asset';

import { stageChange } from '../../src/domain/films/film';
import { recordPlay } from '../../src/domain/laps/session';
import { SHADOWING_STAGE, type Stage } from '../../src/domain/laps/stages';
import { type Drafts, fillSlots } from '../../src/domain/lines/drafts';
import type { Mastery } from '../../src/domain/lines/mastery';
import type { SubtitleSlot } from '../../src/domain/lines/tracks';
import { readSubtitles } from '../../src/domain/subtitles/readSubtitles';
import { insertLap } from '../../src/services/database/laps';
import type { ExternalFile } from '../../src/services/files/FileStore';
import type { Services } from '../../src/services/Services';
import { launch, type RunningApp } from '../../src/stores/launch';
import { addFilm } from '../../src/stores/library/addFilm';
import { restartFilm } from '../../src/stores/library/changeFilm';
import { importVideo } from '../../src/stores/library/importVideo';
import { saveNote, setMastery } from '../../src/stores/openFilm/lineWork';
import { openFilm } from '../../src/stores/openFilm/openFilm';
import { selectEnglishLines } from '../../src/stores/openFilm/selectors';
import { adjustSubtitles } from '../../src/stores/openFilm/timing';
import { selectViewing } from '../../src/stores/playback/selectors';
import { saveTake } from '../../src/stores/shadowing/takes';
import { required } from '../../src/utils/required';
import take from './take.m4a';
import english from './The.Last.Ferry.en.srt';
import spanish from './The.Last.Ferry.es.srt';
import video from './The.Last.Ferry.mp4';

const FILM_ID = 'sample';
const TAKE_MS = 4000;
const LAPS: Stage[] = [1, 1, 2, 2, 2, 3, 3, 3, 3, 4, 4, 4];
const FIRST_MASTERIES: Mastery[] = [
  'practising',
  'mastered',
  'mastered',
  'almost',
  'mastered',
  'practising',
];

/** Imports the sample as the Add film screen would, and gives it some laps and some work. */
export async function addSampleFilm(services: Services): Promise<void> {
  const app = await launch(services);
  await importSample(app);
  await addLaps(app);
  await addWork(app);
  app.shutDown();
}

async function importSample({ store }: RunningApp): Promise<void> {
  const file = fileOf(video, 'The.Last.Ferry.mp4');
  const imported = await store.dispatch(importVideo(file, FILM_ID, () => {}));
  if (imported.kind !== 'imported') {
    throw new Error(`The sample film was refused: ${imported.kind}.`);
  }

  await store.dispatch(
    addFilm({
      id: FILM_ID,
      title: 'The Last Ferry',
      video: imported.video,
      subtitles: {
        ...(await draftOf(english, 'The.Last.Ferry.en.srt', 'english')),
        ...(await draftOf(spanish, 'The.Last.Ferry.es.srt', 'native')),
      },
    }),
  );
  await store.dispatch(openFilm(FILM_ID));
  // The subtitles were timed from this very sound, but a minute is too short for a fit to be sure.
  await store.dispatch(adjustSubtitles('english', { syncStatus: 'inStep' }));
}

async function addLaps({ store, dependencies }: RunningApp): Promise<void> {
  for (const stage of LAPS) {
    await store.dispatch(restartFilm(FILM_ID, stageChange(stage)));
    const { session, durationMs } = selectViewing(store.getState());
    const watched = recordPlay(session, [0, durationMs], 1, durationMs);
    await dependencies.repository.write(db =>
      insertLap(db, watched, session.startedAt),
    );
  }
  await store.dispatch(restartFilm(FILM_ID, stageChange(SHADOWING_STAGE)));
}

async function addWork({ store }: RunningApp): Promise<void> {
  const lines = selectEnglishLines(store.getState());
  const first = required(lines[0], 'first line');
  const fourth = required(lines[3], 'fourth line');
  const note = { filmId: FILM_ID, updatedAt: new Date().toISOString() };

  for (const [index, mastery] of FIRST_MASTERIES.entries()) {
    await store.dispatch(setMastery(lines.slice(index, index + 1), mastery));
  }
  await store.dispatch(
    saveNote({
      ...note,
      id: 'on-film',
      lineId: null,
      quote: null,
      text: 'The short words almost vanish. Listen for “for the” and “from the”.',
    }),
  );
  await store.dispatch(
    saveNote({
      ...note,
      id: 'on-line',
      lineId: fourth.id,
      quote: fourth.english,
      text: 'A “single” is a one-way ticket, and a “return” is a round trip.',
    }),
  );
  await store.dispatch(
    saveTake({
      file: fileOf(take, 'take.m4a'),
      filmId: FILM_ID,
      lineId: first.id,
      span: null,
      speed: 1,
      durationMs: TAKE_MS,
      peaks: [],
    }),
  );
}

function fileOf(asset: number, name: string): ExternalFile {
  return {
    uri: Asset.fromModule(asset).uri,
    name,
    sizeBytes: null,
    isTemporary: false,
  };
}

async function draftOf(
  asset: number,
  name: string,
  slot: SubtitleSlot,
): Promise<Drafts> {
  const response = await fetch(Asset.fromModule(asset).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const file = { name, bytes, ...readSubtitles(bytes) };
  return fillSlots(file, { slot, isOtherEmpty: false, nativeLanguage: 'es' });
}
