/**
 * Who has the phone's audio in Shadowing. Any new sound or take stops playback. A take
 * goes through the last four in order, and may skip ahead to `closingMic`.
 */
export type AudioOwner =
  | 'nobody'
  | 'original'
  | 'mine'
  | 'askingForMic'
  | 'openingMic'
  | 'recording'
  | 'closingMic';

/** Whether a take has been asked for and not yet stopped. */
export function isRecording(owner: AudioOwner): boolean {
  return ['askingForMic', 'openingMic', 'recording'].includes(owner);
}

export function canPlay(owner: AudioOwner): boolean {
  return !isRecording(owner) && owner !== 'closingMic';
}
