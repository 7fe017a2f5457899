import type { AudioTrack } from './audioTracks';

export type PhoneSystem = 'ios' | 'android';

/** An audio track as the file describes it. */
export interface SoundTrack extends AudioTrack {
  /** The name that people know, such as `AAC`, `E-AC-3` or `DTS`. */
  codec: string;
}

/** What is inside an MP4 or MOV file. */
export interface VideoFacts {
  durationMs: number;
  /** `codec` is the name that people know (`H.264`), `tag` the file's (`avc1`). */
  picture: { codec: string; tag: string } | null;
  soundTracks: SoundTrack[];
}

/** Why a video file is refused. */
export type VideoProblem =
  | { kind: 'format' }
  | { kind: 'empty' }
  | { kind: 'incomplete' }
  | { kind: 'hevcTag' }
  | { kind: 'picture'; codec: string }
  | { kind: 'sound'; codec: string };
