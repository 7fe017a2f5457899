import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MasteryFilter } from '../domain/lines/filter';

/** From FilmHome on, every screen is about the open film. */
export type Routes = {
  Library: undefined;
  AddFilm: undefined;
  Settings: undefined;
  FilmHome: undefined;
  Player: undefined;
  Sentences: undefined;
  Shadowing: {
    lineId: string;
    /** Previous and Next pass over the lines that it leaves out. */
    filter?: MasteryFilter;
    /** The line was reached by a search or a note, which does not move the bookmark. */
    keepsBookmark?: boolean;
  };
  Subtitles: undefined;
  Notes: { lineId: string } | undefined;
  NoteEditor: { noteId?: string; lineId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
