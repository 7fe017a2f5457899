import {
  FILM_MS,
  type FilmOptions,
  launchStore,
  storeFilm,
} from '../../../../test/films';
import { createPhone } from '../../../../test/phone';
import type { PhoneSystem } from '../../../domain/films/video';
import { selectLines } from '../../openFilm/selectors';
import type { AppStore } from '../../store';
import { loopLine, openPlayer } from '../controls';
import { runCommand } from '../lapPlayer';
import { selectPlayer, selectPositionMs, selectViewing } from '../selectors';
import { seeked } from '../slice';

export type Viewer = Awaited<ReturnType<typeof startViewing>>;

/** The Player with no screens, and a record of what really played that the app never sees. */
export async function startViewing(
  system: PhoneSystem = 'android',
  film?: FilmOptions,
) {
  const phone = await createPhone({ system });
  const reallyPlayed = new Uint8Array(FILM_MS);
  let store: AppStore;

  async function open() {
    store = await launchStore(phone);
    phone.player.onPlayed = (fromMs, toMs) => {
      const isLap = !selectPlayer(store.getState()).loop;
      if (isLap && phone.player.speed <= 1.5)
        reallyPlayed.fill(1, fromMs, toMs);
    };
    store.dispatch(openPlayer());
    await phone.advance(0);
  }

  await storeFilm(phone, film);
  await open();

  return {
    phone,
    do: (thunk => store.dispatch(thunk)) as AppStore['dispatch'],
    /** No timer runs, as behind a locked screen. */
    watch: (ms: number) => phone.advance(ms, { runsTimers: false }),
    loop: (index: number) =>
      store.dispatch(loopLine(selectLines(store.getState())[index])),
    async restart() {
      phone.kill();
      await open();
    },
    seekBy: (byMs: number) =>
      store.dispatch(
        runCommand(state => seeked(selectPositionMs(state) + byMs)),
      ),
    player: () => selectPlayer(store.getState()),
    viewing: () => selectViewing(store.getState()),
    session: () => selectViewing(store.getState()).session,
    lapCount: () => phone.database.count('laps'),
    reallyPlayedMs: () => reallyPlayed.reduce((sum, played) => sum + played, 0),
  };
}
