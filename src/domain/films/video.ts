import type { AudioTrack } from './audioTracks';

export type PhoneSystem = 'ios' | 'android';

/** An audio track as the file describes it. */
export interface SoundTrack extends AudioTrack {
  /** The name that people know, such as `AAC`, `E-AC-3` or `DTS`. */
  codec: string;
  /** An edit list cuts or reorders it, so its packets' times are not the film's. */
  isEdited?: boolean;
}

/** What is inside an MP4 or MOV file. */
export interface VideoFacts {
  durationMs: number;
  /** `codec` is the name that people know (`H.264`), `tag` the file's (`avc1`). */
  picture: { codec: string; tag: string; aspectRatio: number } | null;
  soundTracks: SoundTrack[];
  /** A fragmented file may have no index to seek by. */
  hasSeekIndex: boolean;
}

/** Why a video file is refused. */
export type VideoProblem =
  | { kind: 'format' | 'empty' | 'incomplete' | 'timeline' | 'hevcTag' }
  | { kind: 'picture' | 'sound'; codec: string };
