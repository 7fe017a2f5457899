import { newViewing } from '../domain/laps/viewing';
import { listFilePaths, listFilms } from '../services/database/films';
import {
  insertSession,
  listLaps,
  listLatestSessions,
} from '../services/database/laps';
import type { Db } from '../services/database/repository';
import { FILMS_FOLDER } from '../services/files/paths';
import { createAnalyser } from '../services/media/analyser';
import { createLoopEngine } from '../services/player/loopEngine';
import { createPracticePlayer } from '../services/player/practicePlayer';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { checkVideos, deleteOrphanedFiles } from './files';
import { createSession } from './library/changeFilm';
import { libraryLoaded, type StoredFilm } from './library/slice';
import { closePlayer, setAppState } from './playback/controls';
import { loadSettings, settingsLoaded } from './settings';
import { interruptShadowing } from './shadowing/recording';
import { type AppStore, createStore, type Dependencies } from './store';

export interface RunningApp {
  store: AppStore;
  dependencies: Dependencies;
  shutDown(): void;
}

/** Opens the database and builds the store. Files are checked afterwards, unawaited. */
export async function launch(services: Services): Promise<RunningApp> {
  const { files, repository } = services;
  const settings = await loadSettings(services);
  // An empty database beside stored films has been lost, and those films are not orphans.
  const expectsData = (await files.list(FILMS_FOLDER)).length > 0;
  await repository.prepare({ expectsData });
  const library = await repository.write(loadLibrary);

  const lapPlayer = services.video.createPlayer();
  const dependencies: Dependencies = {
    ...services,
    lapPlayer,
    lapLoop: createLoopEngine(lapPlayer, services.device.nowMs),
    practicePlayer: createPracticePlayer(services),
    analyser: createAnalyser(services),
    orphanCleanup: repository
      .read(listFilePaths)
      .then(paths => deleteOrphanedFiles(files, paths))
      .catch(error => logError('Deleting orphaned files', error)),
  };
  const store = createStore(dependencies);
  store.dispatch(libraryLoaded(library));
  store.dispatch(settingsLoaded(settings));
  void store.dispatch(checkVideos());

  const stopListening = services.device.onAppStateChange(appState => {
    if (appState !== 'active') store.dispatch(interruptShadowing());
    // Android's own pause misses a player that is in the middle of a seek.
    if (appState === 'background') dependencies.practicePlayer.stop();
    store.dispatch(setAppState(appState));
  });

  return {
    store,
    dependencies,
    // Swiping the app away on Android unmounts it and would leave the film playing.
    shutDown() {
      stopListening();
      store.dispatch(closePlayer());
      dependencies.lapPlayer.release();
      dependencies.practicePlayer.release();
    },
  };
}

/** Deletes a library that cannot be opened. The films go first, or the next launch would miss their database. */
export async function eraseLibrary(services: Services): Promise<void> {
  await services.files.remove(FILMS_FOLDER);
  await services.repository.destroy();
  await services.preferences.clear();
}

async function loadLibrary(db: Db): Promise<StoredFilm[]> {
  const sessions = await listLatestSessions(db);
  const laps = await listLaps(db);
  const library: StoredFilm[] = [];

  for (const { lastPositionMs, speed, ...film } of await listFilms(db)) {
    const stored = sessions.find(({ filmId }) => filmId === film.id);
    // A damaged or missing session costs only that film's lap in progress.
    const session = stored ?? createSession(film);
    if (!stored) await insertSession(db, session);

    library.push({
      film,
      laps: laps.find(({ filmId }) => filmId === film.id)?.stages ?? [],
      viewing: newViewing(session, film.durationMs, {
        lastPositionMs: stored ? lastPositionMs : 0,
        speed,
      }),
    });
  }
  return library;
}
