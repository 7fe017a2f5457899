/** Writes a handled error to the device's own log: Console on iOS, logcat on Android. */
export function logError(context: string, error: unknown): undefined {
  console.warn(`${context} failed:`, error);
}
