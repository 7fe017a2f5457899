import type { Line } from '../../domain/lines/lines';
import type { Note } from '../../domain/note';

type NoteItem =
  | { id: 'ofFilm' | 'ofLines'; note?: undefined }
  | { id: string; note: Note; line: Line | undefined };

/** The film's notes, newest first, and then the lines' in the film's order, each under its heading. */
export function arrangeNotes(
  notes: Note[],
  linesById: Map<string, Line>,
): NoteItem[] {
  const items = notes
    .map(note => ({
      id: note.id,
      note,
      line: linesById.get(note.lineId ?? ''),
    }))
    .sort((a, b) => (a.note.updatedAt < b.note.updatedAt ? 1 : -1));
  const ofFilm = items.filter(item => !item.line);
  const ofLines = items
    .filter(item => item.line)
    .sort((a, b) => (a.line?.startMs ?? 0) - (b.line?.startMs ?? 0));

  return [
    ...underHeading('ofFilm', ofFilm),
    ...underHeading('ofLines', ofLines),
  ];
}

function underHeading(id: 'ofFilm' | 'ofLines', items: NoteItem[]): NoteItem[] {
  return items.length > 0 ? [{ id }, ...items] : [];
}
