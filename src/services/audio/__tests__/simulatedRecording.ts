import type { AudioMode, RecordingOptions, RecordingStatus } from 'expo-audio';
import { Platform } from 'react-native';

type RecorderCall = 'mode' | 'prepare' | 'record' | 'stop' | 'write';
type EndReport = Pick<RecordingStatus, 'hasError'>;

const CACHE = 'file:///cache';
const END_REPORT_DELAY_MS = 10;
const SILENT_DB = -160;

const isIos = () => Platform.OS === 'ios';

const newPhone = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  answer: 'granted' as 'granted' | 'denied',
  permissionRequests: 0,
  mode: {} as Partial<AudioMode>,
  isSpeakerphoneOn: false,
  levelDb: -20,
  failing: null as RecorderCall | null,
  /** The size of each file, by its address. */
  files: new Map<string, number>(),
  filesMade: 0,
  /** The recorder that has not been released, which the system may resume. */
  recorder: null as SimulatedRecorder | null,
});

export const phone = newPhone();

export function resetPhone(): void {
  Object.assign(phone, newPhone());
}

/** expo-audio's native recorder, with the habits of whichever platform is set. */
class SimulatedRecorder {
  uri = '';
  isRecording = false;
  private startedAtMs = 0;
  private earlierMs = 0;
  private isMetering: boolean;
  private wasRead = false;
  private onEnd?: (report: EndReport) => void;

  constructor(options: RecordingOptions) {
    if (isIos() && !('outputFormat' in options)) throw new Error('No format');
    this.isMetering = options.isMeteringEnabled ?? false;
    phone.recorder = this;
  }

  async prepareToRecordAsync(options?: RecordingOptions) {
    if (isIos()) this.isMetering = options?.isMeteringEnabled ?? false;
    if (isIos() && !phone.mode.allowsRecording) throw new Error('Wrong mode');
    this.openNewFile();
    if (phone.failing === 'prepare') throw new Error('No space left');
  }

  record() {
    if (phone.failing === 'record') {
      if (isIos()) return;
      throw new Error('start failed');
    }
    this.isRecording = true;
    this.startedAtMs = Date.now();
  }

  getStatus() {
    const levelDb = isIos() || this.wasRead ? phone.levelDb : SILENT_DB;
    this.wasRead = true;
    return {
      // As on iOS, this flag misses a stop by the system.
      isRecording: true,
      durationMillis: this.durationMs(),
      metering: this.isMetering && this.isRecording ? levelDb : undefined,
    };
  }

  async stop() {
    if (phone.failing === 'stop') throw new Error('Activity lost');
    const wasInterrupted = !this.isRecording;
    const hasFailed = phone.failing === 'write';
    this.halt();
    phone.files.set(this.uri, hasFailed && isIos() ? 0 : 9000);
    if (isIos() && wasInterrupted) return;
    setTimeout(
      () => this.onEnd?.({ hasError: hasFailed && !isIos() }),
      END_REPORT_DELAY_MS,
    );
  }

  addListener(_event: string, listener: (report: EndReport) => void) {
    this.onEnd = listener;
  }

  release() {
    this.halt();
    this.onEnd = undefined;
    phone.recorder = null;
    Object.defineProperty(this, 'uri', {
      get() {
        throw new Error('Used after release');
      },
    });
  }

  pauseBySystem() {
    this.earlierMs = this.durationMs();
    this.isRecording = false;
  }

  endBySystem(report: EndReport) {
    this.halt();
    this.onEnd?.(report);
  }

  openNewFile() {
    phone.filesMade += 1;
    const folder = isIos() ? 'ExpoAudio' : 'Audio';
    this.uri = `${CACHE}/${folder}/recording-${phone.filesMade}.m4a`;
    phone.files.set(this.uri, 0);
  }

  private durationMs() {
    return this.isRecording ? Date.now() - this.startedAtMs : this.earlierMs;
  }

  private halt() {
    this.isRecording = false;
    this.earlierMs = 0;
  }
}

export const expoAudio = {
  AudioModule: { AudioRecorder: SimulatedRecorder },
  RecordingPresets: {
    HIGH_QUALITY: {
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4' },
    },
  },
  async setAudioModeAsync(mode: Partial<AudioMode>) {
    if (phone.failing === 'mode') throw new Error('A call has the session');
    if (isIos()) phone.mode = mode;
    else phone.isSpeakerphoneOn = true;
  },
  async getRecordingPermissionsAsync() {
    return { granted: phone.permission === 'granted' };
  },
  async requestRecordingPermissionsAsync() {
    phone.permissionRequests += 1;
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return { granted: phone.permission === 'granted' };
  },
};

class SimulatedEntry {
  private uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return [...phone.files.keys()].some(uri => uri.startsWith(this.uri));
  }

  get size() {
    return phone.files.get(this.uri) ?? null;
  }

  delete() {
    const uris = [...phone.files.keys()].filter(u => u.startsWith(this.uri));
    if (uris.length === 0) throw new Error('Does not exist');
    uris.forEach(uri => phone.files.delete(uri));
  }
}

export const expoFileSystem = {
  File: SimulatedEntry,
  Directory: SimulatedEntry,
  Paths: { cache: CACHE },
};
