import { setImmediate } from 'node:timers/promises';

import { createFakeRecorder } from '../dev/standIns/fakeRecorder';
import type { PhoneSystem, VideoFacts } from '../src/domain/films/video';
import { lengthOf, type Span } from '../src/domain/span';
import type { RecorderListener } from '../src/services/audio/Audio';
import { createRepository } from '../src/services/database/repository';
import type { AppStatus } from '../src/services/device/Device';
import { inspectVideo } from '../src/services/media/inspectVideo';
import type { Services } from '../src/services/Services';
import { sourceOfClip } from './makeVideo';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';
import { SimulatedPlayer } from './simulatedPlayer';
import { dialogue, FIRST_LINE, peaksOf } from './voices';

const STEP_MS = 10;
const SETTLE_EVERY_MS = 100;
const MIC_OPENING_MS = 50;

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Lets every promise that can go on do so. */
const settle = () => setImmediate();

/** A whole phone in memory, whose clock moves only when a test says so. */
export async function createPhone({
  system = 'ios' as PhoneSystem,
  languageTags = ['en-US'],
} = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const database = await createMemoryDatabase();
  const files = createMemoryFiles();
  const appStateListeners = new Set<(appState: AppStatus) => void>();
  const uprightListeners = new Set<() => void>();
  const setAppState = (appState: AppStatus) =>
    appStateListeners.forEach(listener => listener(appState));
  // A take's file is its bare samples.
  const recorder = createFakeRecorder(
    () =>
      files.putTemporary(
        'take.raw',
        new Uint8Array(state.voice.slice().buffer),
      ),
    () => peaksOf(state.voice),
  );
  let players: SimulatedPlayer[] = [];
  let preferences = {};
  let nowMs = 0;
  let endTake = () => {};

  const state = {
    isAwake: false,
    orientation: 'free',
    showsEveryPicture: true,
    allowsMic: true,
    /** What the learner says into the microphone. */
    voice: FIRST_LINE,
    filmSound: dialogue,
    announcements: [] as string[],
    mic: null as RecorderListener | null,
    playingTakeUri: null as string | null,
    playedTakeSpan: null as Span | null,
    /** The most that ever played or recorded at one moment. */
    mostAudioUsers: 0,
  };

  function countAudioUsers() {
    const playing = players.map(player => player.isPlaying);
    return [state.mic, state.playingTakeUri, ...playing].filter(Boolean).length;
  }

  async function readMedia(uri: string) {
    const file = await files.open(uri.replace('memory:///', ''));
    return (await inspectVideo(file)) as VideoFacts;
  }

  const services = {
    files,
    repository: createRepository(database.open),
    decodeAudio: jest.fn(async (bytes: Uint8Array) => {
      const clip = sourceOfClip(bytes);
      return [
        clip
          ? state.filmSound(clip.trackIndex, clip.span)
          : new Float32Array(bytes.slice().buffer),
      ];
    }),
    device: {
      system,
      languageTags: () => languageTags,
      nowMs: () => nowMs,
      keepAwake: isOn => void (state.isAwake = isOn),
      setOrientation: to => void (state.orientation = to),
      onHeldUpright(listener) {
        uprightListeners.add(listener);
        return () => uprightListeners.delete(listener);
      },
      hapticTick: () => {},
      announce: message => void state.announcements.push(message),
      hideSplash: () => {},
      openSettings: jest.fn(),
      onAppStateChange(listener) {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
    },
    preferences: {
      load: async () => preferences,
      save: async changes => void Object.assign(preferences, changes),
      clear: async () => void (preferences = {}),
    },
    video: {
      createPlayer() {
        players.push(new SimulatedPlayer(system, readMedia));
        return players.at(-1)!;
      },
      canShowPicture: async () => state.showsEveryPicture,
      captureStill: jest.fn(async (_uri: string, _positionMs: number) =>
        files.putTemporary('still.jpg', Uint8Array.of(1)),
      ),
    },
    recorder: {
      requestPermission: async () => state.allowsMic,
      async start(listener) {
        state.mic = listener;
        await new Promise(resolve => setTimeout(resolve, MIC_OPENING_MS));
        await recorder.start(listener);
      },
      stop() {
        state.mic = null;
        return recorder.stop();
      },
    },
    takePlayer: {
      play: (uri, span, onStart) =>
        new Promise(resolve => {
          endTake();
          const timer = setTimeout(() => endTake(), lengthOf(span));
          endTake = () => {
            clearTimeout(timer);
            state.playingTakeUri = null;
            resolve();
          };
          state.playingTakeUri = uri;
          state.playedTakeSpan = span;
          onStart();
        }),
      stop: () => endTake(),
    },
  } satisfies Services;

  return {
    services,
    database,
    files,
    state,
    get player() {
      return players[0];
    },
    get practicePlayer() {
      return players[1];
    },

    /** Behind a locked screen, Android runs no timers. */
    async advance(ms: number, { runsTimers = true } = {}) {
      for (let passedMs = 0; passedMs < ms; passedMs += STEP_MS) {
        if (passedMs % SETTLE_EVERY_MS === 0) await settle();
        nowMs += STEP_MS;
        players.forEach(player => player.step(STEP_MS));
        if (runsTimers) jest.advanceTimersByTime(STEP_MS);
        state.mostAudioUsers = Math.max(
          state.mostAudioUsers,
          countAudioUsers(),
        );
      }
      await settle();
    },

    /** The clock moves on while nothing runs, as when iOS suspends the app. */
    suspend: (ms: number) => void (nowMs += ms),

    leaveApp: () => setAppState('background'),
    coverApp: () => setAppState('inactive'),
    returnToApp: () => setAppState('active'),
    holdUpright: () => uprightListeners.forEach(listener => listener()),

    /** Ends the app with no chance to save. */
    kill() {
      database.kill();
      services.repository = createRepository(database.open);
      players.forEach(player => player.unload());
      players = [];
      appStateListeners.clear();
    },
  };
}
