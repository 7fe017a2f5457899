import type { DecodeAudio, Recorder, TakePlayer } from './audio/Audio';
import type { Repository } from './database/repository';
import type { Device } from './device/Device';
import type { FileStore } from './files/FileStore';
import type { VideoService } from './player/Player';
import type { Preferences } from './preferences';

/** Everything that the app asks of the phone. An entry point hands these to `<App>`. */
export interface Services {
  device: Device;
  files: FileStore;
  repository: Repository;
  preferences: Preferences;
  video: VideoService;
  recorder: Recorder;
  takePlayer: TakePlayer;
  decodeAudio: DecodeAudio;
}
