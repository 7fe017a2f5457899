import { createVideoPlayer } from 'expo-video';

import { canShowPicture } from './canShowPicture';
import { createPhonePlayer } from './createPhonePlayer';
import type { VideoService } from './Player';

export const phoneVideo: VideoService = {
  createPlayer: () => createPhonePlayer(createVideoPlayer(null)),
  canShowPicture,
};
