import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { withTimeout } from '../../utils/async';
import { logError } from '../../utils/logError';
import { createPhonePlayer } from './createPhonePlayer';
import type { VideoService } from './Player';

const OPEN_TIMEOUT_MS = 30_000;
const STILL_QUALITY = 0.7;

export const phoneVideo: VideoService = {
  createPlayer: () => createPhonePlayer(createVideoPlayer(null)),

  // Opens the file in a spare player, which asks the phone's own decoders.
  async canShowPicture(uri) {
    const native = createVideoPlayer(uri);
    const answer = new Promise<boolean>(resolve => {
      native.addListener('sourceLoad', ({ availableVideoTracks }) =>
        resolve(availableVideoTracks.some(track => track.isSupported)),
      );
      native.addListener('statusChange', ({ status, error }) => {
        if (status !== 'error') return;
        logError('Opening the video', error);
        resolve(false);
      });
    });
    const canShow = await withTimeout(answer, OPEN_TIMEOUT_MS);
    native.release();
    return canShow ?? false;
  },

  async captureStill(videoUri, positionMs) {
    const options = { time: Math.round(positionMs), quality: STILL_QUALITY };
    const { uri } = await getThumbnailAsync(videoUri, options);
    return { uri, name: 'still.jpg', sizeBytes: null, isTemporary: true };
  },
};
