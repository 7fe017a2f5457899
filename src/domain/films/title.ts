export const MAX_TITLE_LENGTH = 80;

const EXTENSION = /\.[^.]*$/;
const BRACKETED_TAG = /\[[^\]]*\]|【[^】]*】/g;
const RELEASE_DETAILS =
  /[\s(-]+(\d{3,4}[pi]|4k|uhd|blu-?ray|(bd|br|dvd|hd|web)rip|web-dl|hdtv|[hx] ?26[45]|hevc)\b.*$/i;
// Later years are left alone, so that "Blade Runner 2049" keeps its name.
const RELEASE_YEAR = /\s+\(?(19\d\d|20[0-3]\d)\)?$/;

/** Turns `The.Last.Ferry.2019.1080p.x264.mp4` into `The Last Ferry`. */
export function titleFromFileName(fileName: string): string {
  const name = fileName.replace(EXTENSION, '');
  // In a name that has spaces, a dot is punctuation, as in "Mr. Nobody".
  const separators = name.includes(' ') ? /[\s_]+/g : /[._]+/g;
  const title = name
    .replace(BRACKETED_TAG, '')
    .replace(separators, ' ')
    .replace(RELEASE_DETAILS, '')
    .trim()
    .replace(RELEASE_YEAR, '');
  return (title || name).slice(0, MAX_TITLE_LENGTH).trim();
}
