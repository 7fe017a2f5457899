export const FILMS_FOLDER = 'films';
/** Where a picked subtitle file is kept while it is read. */
export const PICKED_FOLDER = 'picked';

export const FILM_PARTS = ['video', 'still', 'subtitles', 'takes'] as const;
type FilmPart = (typeof FILM_PARTS)[number];

export function filmFolder(filmId: string): string {
  return `${FILMS_FOLDER}/${filmId}`;
}

export function partFolder(filmId: string, part: FilmPart): string {
  return `${filmFolder(filmId)}/${part}`;
}

/** Of a file's own name only the extension, which the players need, gets into a path. */
export function filePath(
  filmId: string,
  part: FilmPart,
  file: { id: string; name: string },
): string {
  const extension = /\.\w{1,5}$/.exec(file.name)?.[0] ?? '';
  return `${partFolder(filmId, part)}/${file.id}${extension.toLowerCase()}`;
}
