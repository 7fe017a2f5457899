import { fillSlots } from '../src/domain/lines/drafts';
import type { SubtitleSlot } from '../src/domain/lines/tracks';
import { readSubtitles } from '../src/domain/subtitles/readSubtitles';
import {
  insertLap,
  insertSession,
  listLatestSessions,
} from '../src/services/database/laps';
import { launch } from '../src/stores/launch';
import { addFilm } from '../src/stores/library/addFilm';
import {
  type ImportedVideo,
  importVideo,
} from '../src/stores/library/importVideo';
import { openFilm } from '../src/stores/openFilm/openFilm';
import { makeVideo } from './makeVideo';
import type { Phone } from './phone';

/** A cue's start and end in seconds, and its text. */
export type Script = [number, number, string][];

/** Test films last 100 s, so a second is one per cent. */
export const FILM_MS = 100_000;

export const ENGLISH: Script = [
  [2, 4, 'Is the bridge open?'],
  [6, 8, "Not until it's light."],
  [10, 11, '[gulls cry]'],
  [12, 14, 'Then we walk.'],
  [50, 52, 'Mind the tide.'],
];

export const SPANISH: Script = [
  [2, 4, '¿Está abierto el puente?'],
  [6, 8, 'No hasta que amanezca.'],
  [12, 14, 'Entonces caminamos.'],
  [50, 52, 'Cuidado con la marea.'],
];

/** Numbered lines about 3 s apart, as unevenly spaced as real dialogue. */
export function numberedLines(
  count: number,
  { word = 'Line', lateBy = 0 } = {},
): Script {
  return Array.from({ length: count }, (_, index) => {
    const start = lateBy + index * 3 + 1 + Math.sin(index ** 2);
    return [start, start + 1, `${word} number ${index + 1}.`];
  });
}

export function srt(script: Script): Uint8Array {
  const time = (seconds: number) =>
    new Date(seconds * 1000).toISOString().slice(11, 23).replace('.', ',');
  const blocks = script.map(
    ([start, end, text], index) =>
      `${index + 1}\n${time(start)} --> ${time(end)}\n${text}\n`,
  );
  return new TextEncoder().encode(blocks.join('\n'));
}

function draftsOf(slot: SubtitleSlot, script: Script | null) {
  if (!script) return {};
  const bytes = srt(script);
  return fillSlots(
    { name: `${slot}.srt`, bytes, ...readSubtitles(bytes) },
    { slot, isOtherEmpty: false, nativeLanguage: 'es' },
  );
}

export interface FilmOptions {
  id?: string;
  title?: string;
  video?: Parameters<typeof makeVideo>[0];
  english?: Script | null;
  native?: Script | null;
}

/** Puts a film on the phone through the real import, as an earlier launch would have. */
export async function storeFilm(phone: Phone, options: FilmOptions = {}) {
  const {
    id = 'film',
    title = 'Low Tide',
    english = ENGLISH,
    native = SPANISH,
  } = options;
  const { store } = await launch(phone.services);
  const file = phone.files.putTemporary(
    'film.mp4',
    await makeVideo(options.video),
  );
  const { video } = (await store.dispatch(
    importVideo(file, id, () => {}),
  )) as ImportedVideo;
  const subtitles = {
    ...draftsOf('english', english),
    ...draftsOf('native', native),
  };
  await store.dispatch(addFilm({ id, title, video, subtitles }));
  phone.kill();
}

export async function storeLaps(phone: Phone, count: number) {
  await phone.services.repository.write(async db => {
    const [first] = await listLatestSessions(db);
    for (let lap = 1; lap <= count; lap++) {
      const session = { ...first, id: `lap-${lap}` };
      await insertSession(db, session);
      await insertLap(db, session, session.startedAt);
    }
  });
}

/** Launches the app with no screens, and opens the stored film. */
export async function launchStore(phone: Phone) {
  const { store } = await launch(phone.services);
  await store.dispatch(openFilm('film'));
  return store;
}
