export const MAX_NOTE_LENGTH = 5000;

export interface Note {
  id: string;
  filmId: string;
  /** Null for a note on the whole film. */
  lineId: string | null;
  /** The line's words, which stay with the note if its line goes. */
  quote: string | null;
  text: string;
  updatedAt: string;
}
