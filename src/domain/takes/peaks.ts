/** How much of a recording each metering peak stands for. */
export const PEAK_MS = 50;
