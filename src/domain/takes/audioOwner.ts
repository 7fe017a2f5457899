/** Who has the phone's audio in Shadowing. Only one ever does. */
export type AudioOwner =
  | 'nobody'
  | 'original'
  | 'mine'
  | 'askingForMic'
  | 'openingMic'
  | 'recording'
  | 'closingMic';

const FROM_PLAYBACK: AudioOwner[] = [
  'nobody',
  'original',
  'mine',
  'askingForMic',
];

// Playback gives way to anything. The microphone only ever leaves through closingMic.
const NEXT_OWNERS: Record<AudioOwner, AudioOwner[]> = {
  nobody: FROM_PLAYBACK,
  original: FROM_PLAYBACK,
  mine: FROM_PLAYBACK,
  askingForMic: ['openingMic', 'closingMic'],
  openingMic: ['recording', 'closingMic'],
  recording: ['closingMic'],
  closingMic: ['nobody'],
};

export function canTransition(from: AudioOwner, to: AudioOwner): boolean {
  return NEXT_OWNERS[from].includes(to);
}

/** Whether a take has been asked for and not yet stopped. */
export function isRecording(owner: AudioOwner): boolean {
  return canTransition(owner, 'closingMic');
}

export function canPlay(owner: AudioOwner): boolean {
  return canTransition(owner, 'original');
}
