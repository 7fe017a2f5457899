export const MAX_SUBTITLE_BYTES = 20 * 1024 * 1024;
export const MAX_CUES = 100_000;
