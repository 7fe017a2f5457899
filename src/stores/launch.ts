import { listFilePaths } from '../services/database/films';
import { openRepository } from '../services/database/repository';
import { deleteOrphanedFiles } from '../services/files/deleteOrphanedFiles';
import { createAnalyser } from '../services/practice/analyser';
import { createPracticePlayer } from '../services/practice/practicePlayer';
import type { Services } from '../services/Services';
import { checkVideos, readLibrary } from './library/loadLibrary';
import { libraryLoaded } from './library/slice';
import { leaveApp } from './playback/controls';
import { closePlayer } from './playback/lapPlayer';
import { loadSettings, settingsLoaded } from './settings';
import { interruptShadowing } from './shadowing/visit';
import { createStore, type AppStore, type Dependencies } from './store';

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

  const dependencies: Dependencies = {
    ...services,
    repository,
    lapPlayer: services.video.createPlayer(),
    practicePlayer: createPracticePlayer(services),
    analyser: createAnalyser(services),
    orphanCleanup: repository
      .read(listFilePaths)
      .then(paths => deleteOrphanedFiles(services.files, paths))
      // A file that will not go is tried again at the next launch.
      .catch(() => {}),
  };
  const store = createStore(dependencies);
  store.dispatch(libraryLoaded(library));
  store.dispatch(settingsLoaded(settings));
  void store.dispatch(checkVideos());

  const stopListening = services.device.onLeave(how => {
    store.dispatch(interruptShadowing());
    if (how === 'left') store.dispatch(leaveApp());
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
