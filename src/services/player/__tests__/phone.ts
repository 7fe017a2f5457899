import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import type { PhoneSystem } from '../../../domain/films/video';
import { phoneVideo } from '../phoneVideo';
import type { PlayerEvent } from '../Player';
import { FakeVideoPlayer } from './FakeVideoPlayer';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  VideoView: 'VideoView',
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ uri: 'file:///icon.png' }) },
}));

export const SYSTEMS: PhoneSystem[] = ['ios', 'android'];

const FILES = {
  'ferry.mp4': { languages: ['de', 'en'], hasDecoder: true },
  'twins.mp4': { languages: [null, 'en', 'en', 'en-GB'], hasDecoder: true },
  'commentary.mp4': {
    languages: ['en', 'en'],
    defaultTrack: 1,
    hasDecoder: true,
  },
  'hevc.mp4': { languages: ['en'], hasDecoder: false },
};

// Time stands still unless a test moves it, as it does in Android's background.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function preparePhone(system: PhoneSystem, uri: string | null) {
  jest.replaceProperty(Platform, 'OS', system);
  const native = new FakeVideoPlayer(FILES, uri);
  (createVideoPlayer as jest.Mock).mockReturnValueOnce(native);
  return native;
}

export function newPlayer(system: PhoneSystem) {
  const native = preparePhone(system, null);
  const player = phoneVideo.createPlayer();
  const events: PlayerEvent[] = [];

  return {
    native,
    player,
    events,
    load: (uri: string, caption = 'Lap 1') =>
      player.load({ uri, title: 'The Last Ferry', caption }, event =>
        events.push(event),
      ),
    states: () =>
      events.flatMap(event =>
        event.type === 'stateChange' ? event.state : [],
      ),
  };
}

export async function pausedFilm(system: PhoneSystem, uri = 'ferry.mp4') {
  const phone = newPlayer(system);
  await phone.native.settle();
  phone.load(uri);
  await phone.native.settle();
  return phone;
}

export async function playingFilm(system: PhoneSystem) {
  const phone = await pausedFilm(system);
  phone.player.play();
  await phone.native.settle();
  phone.events.length = 0;
  return phone;
}

export function askAboutPicture(system: PhoneSystem, uri: string) {
  const native = preparePhone(system, uri);
  return { native, answer: phoneVideo.canShowPicture(uri) };
}
