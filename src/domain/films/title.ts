export const MAX_TITLE_LENGTH = 80;

const EXTENSION = /\.[^.]*$/;
const BRACKETED_TAG = /\[[^\]]*\]|【[^】]*】/g;
const RELEASE_DETAILS =
  /[\s(-]+(\d{3,4}[pi]|4k|uhd|blu.?ray|(bd|br|dvd|hd|web)rip|web.dl|hdtv|[hx] ?26[45]|hevc)\b.*$/i;
// Later years are left alone, so that "Blade Runner 2049" keeps its name.
const RELEASE_YEAR = /\s+\(?(19\d\d|20[0-3]\d)\)?$/;
// A release's year has dots, brackets or details around it, unlike "Wonder Woman 1984".
const ENDS_IN_OWN_NUMBER = /[\s_-]\d{4}$/;

const SMALL_WORDS = ['a', 'an', 'and', 'in', 'of', 'on', 'the', 'to'];

/** Turns `The.Last.Ferry.2019.1080p.x264.mp4` into `The Last Ferry`. */
export function titleFromFileName(fileName: string): string {
  const name = fileName.replace(EXTENSION, '');
  const words = name
    .replace(BRACKETED_TAG, '')
    .replace(separatorsOf(name), ' ')
    .replace(RELEASE_DETAILS, '')
    .trim();
  const title = ENDS_IN_OWN_NUMBER.test(name)
    ? words
    : words.replace(RELEASE_YEAR, '');
  return withCapitals(title || name)
    .slice(0, MAX_TITLE_LENGTH)
    .trim();
}

// Otherwise dots and hyphens are punctuation, as in "Mr. Nobody" and "Spider-Man".
function separatorsOf(name: string): RegExp {
  if (name.includes(' ')) return /[\s_]+/g;
  return name === name.toLowerCase() ? /[._-]+/g : /[._]+/g;
}

function withCapitals(title: string): string {
  if (title !== title.toLowerCase()) return title;
  return title.replace(/\S+/g, (word, offset) =>
    offset > 0 && SMALL_WORDS.includes(word)
      ? word
      : word.charAt(0).toUpperCase() + word.slice(1),
  );
}
