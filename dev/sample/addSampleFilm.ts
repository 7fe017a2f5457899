import { Asset } from 'expo-asset';

import { recordPlay } from '../../src/domain/laps/session';
import type { Stage } from '../../src/domain/laps/stages';
import { type Drafts, fillSlots } from '../../src/domain/lines/drafts';
import type { SubtitleSlot } from '../../src/domain/lines/tracks';
import { readSubtitles } from '../../src/domain/subtitles/readSubtitles';
import { insertLap } from '../../src/services/database/laps';
import type { Services } from '../../src/services/Services';
import { launch } from '../../src/stores/launch';
import { addFilm } from '../../src/stores/library/addFilm';
import { restartFilm } from '../../src/stores/library/changeFilm';
import { importVideo } from '../../src/stores/library/importVideo';
import { selectViewing } from '../../src/stores/playback/selectors';
import english from './The.Last.Ferry.en.srt';
import spanish from './The.Last.Ferry.es.srt';
import video from './The.Last.Ferry.mp4';

const FILM_ID = 'sample';
const LAPS: Stage[] = [1, 1, 2, 2, 2, 3, 3, 3, 3, 4, 4, 4];
const CURRENT_STAGE: Stage = 4;

/** Imports the sample as the Add film screen would, and gives it some laps. */
export async function addSampleFilm(services: Services): Promise<void> {
  const { store, dependencies, shutDown } = await launch(services);
  const file = {
    uri: Asset.fromModule(video).uri,
    name: 'The.Last.Ferry.mp4',
    sizeBytes: null,
    isTemporary: false,
  };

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

  const { durationMs } = imported.video;
  for (const currentStage of LAPS) {
    await store.dispatch(restartFilm(FILM_ID, { currentStage }));
    const { session } = selectViewing(store.getState(), FILM_ID);
    const watched = recordPlay(session, [0, durationMs], 1, durationMs);
    await dependencies.repository.write(db =>
      insertLap(db, watched, session.startedAt),
    );
  }
  await store.dispatch(restartFilm(FILM_ID, { currentStage: CURRENT_STAGE }));
  shutDown();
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
