/** Decodes a short sound file into the one channel that carries the voice. */
export type DecodeAudio = (
  bytes: Uint8Array,
  sampleRate: number,
) => Promise<Float32Array>;
