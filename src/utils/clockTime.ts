/** A place in a film, as 14:09 or 1:14:09. */
export function clockTime(ms: number): string {
  const allSeconds = Math.floor(ms / 1000);
  const hours = Math.floor(allSeconds / 3600);
  const minutes = Math.floor(allSeconds / 60) % 60;
  const seconds = twoDigits(allSeconds % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
