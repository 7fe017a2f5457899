export const MAX_SUBTITLE_BYTES = 20_000_000;
export const MAX_CUES = 100_000;
