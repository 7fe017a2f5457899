import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LineFilter } from '../domain/lines/filter';

/** From FilmHome on, every screen is about the open film. */
export type Routes = {
  Library: undefined;
  AddFilm: undefined;
  Settings: undefined;
  FilmHome: undefined;
  Player: undefined;
  Sentences: undefined;
  Shadowing: { lineId: string; filter?: LineFilter };
  Subtitles: undefined;
  Notes: { lineId: string } | undefined;
  NoteEditor: { noteId?: string; lineId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
