/** Three channels are left, right and LFE. From four on, the third is the centre. */
const MIN_CHANNELS_WITH_CENTRE = 4;

/** The centre channel if there is one, or else the mean of left and right. */
export function toMono(channels: Float32Array[]): Float32Array {
  const [left = new Float32Array(), right] = dialogueChannels(channels);
  return right ? left.map((sample, i) => (sample + (right[i] ?? 0)) / 2) : left;
}

/** The one or two channels that carry the dialogue. */
export function dialogueChannels(channels: Float32Array[]): Float32Array[] {
  return channels.length >= MIN_CHANNELS_WITH_CENTRE
    ? channels.slice(2, 3)
    : channels.slice(0, 2);
}
