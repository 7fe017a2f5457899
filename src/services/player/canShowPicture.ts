import { createVideoPlayer } from 'expo-video';

const OPEN_TIMEOUT_MS = 30_000;

/** Opens the file in a spare player, which asks the phone's own decoders. */
export async function canShowPicture(uri: string): Promise<boolean> {
  const native = createVideoPlayer(uri);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const canShow = await new Promise<boolean>(resolve => {
    timer = setTimeout(() => resolve(false), OPEN_TIMEOUT_MS);
    native.addListener('sourceLoad', ({ availableVideoTracks }) =>
      resolve(availableVideoTracks.some(track => track.isSupported)),
    );
    native.addListener('statusChange', ({ status }) => {
      if (status === 'error') resolve(false);
    });
  });

  clearTimeout(timer);
  native.release();
  return canShow;
}
