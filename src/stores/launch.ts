import { listFilePaths } from '../services/database/films';
import { openRepository } from '../services/database/repository';
import { deleteOrphanedFiles } from '../services/files/deleteOrphanedFiles';
import { createLoopEngine } from '../services/player/loopEngine';
import { createPracticePlayer } from '../services/player/practicePlayer';
import { createAnalyser } from '../services/practice/analyser';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { checkVideos, readLibrary } from './library/loadLibrary';
import { libraryLoaded } from './library/slice';
import { closePlayer, setAppState } from './playback/controls';
import { loadSettings, settingsLoaded } from './settings';
import { interruptShadowing } from './shadowing/visit';
import { type AppStore, createStore, type Dependencies } from './store';

export interface RunningApp {
  store: AppStore;
  dependencies: Dependencies;
  shutDown(): void;
}

/** Opens the database and builds the store. Files are checked afterwards, unawaited. */
export async function launch(services: Services): Promise<RunningApp> {
  const settings = await loadSettings(services);
  const repository = await openRepository(await services.openDatabase());
  const library = await repository.read(readLibrary);

  const lapPlayer = services.video.createPlayer();
  const dependencies: Dependencies = {
    ...services,
    repository,
    lapPlayer,
    lapLoop: createLoopEngine(lapPlayer, services.device.nowMs),
    practicePlayer: createPracticePlayer(services),
    analyser: createAnalyser(services),
    orphanCleanup: repository
      .read(listFilePaths)
      .then(paths => deleteOrphanedFiles(services.files, paths))
      .catch(error => logError('Deleting orphaned files', error)),
  };
  const store = createStore(dependencies);
  store.dispatch(libraryLoaded(library));
  store.dispatch(settingsLoaded(settings));
  void store.dispatch(checkVideos());

  const stopListening = services.device.onAppStateChange(appState => {
    if (appState !== 'active') store.dispatch(interruptShadowing());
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
