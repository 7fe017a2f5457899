import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import type { Line } from '../../domain/lines/lines';
import type { Note } from '../../domain/note';
import { useAppSelector } from '../../hooks/store';
import { selectLinesById } from '../../stores/openFilm/selectors';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LIST_DEFAULTS } from '../common/lists';
import { Page } from '../common/Page';
import { SectionHeading } from '../common/SectionHeading';
import { NoteCard } from '../notes/NoteCard';
import { Button } from '../ui/Button';

type NoteItem =
  | { id: 'ofFilm' | 'ofLines'; note?: undefined }
  | { id: string; note: Note; line: Line | undefined };

/** All of the film's notes, or only one line's. */
export function NotesScreen({
  navigation,
  route,
}: ScreenProps<'Notes'>): ReactElement {
  const lineId = route.params?.lineId;
  const { t } = useTranslation();
  const notes = useAppSelector(state => state.openFilm.notes);
  const linesById = useAppSelector(selectLinesById);
  const items = useMemo(() => {
    const shown = lineId ? notes.filter(note => note.lineId === lineId) : notes;
    return arrangeNotes(shown, linesById);
  }, [notes, lineId, linesById]);

  // There is one practice player, so an open Shadowing screen is returned to.
  function openLine(line: Line): void {
    navigation.navigate(
      'Shadowing',
      { lineId: line.id, keepsBookmark: true },
      { pop: true, merge: true },
    );
  }

  return (
    <Page
      header={<Header title={t(lineId ? 'notes.ofLine' : 'notes.title')} />}
      footer={
        <Button
          icon="add"
          label={t('notes.add')}
          onPress={() => navigation.navigate('NoteEditor', { lineId })}
        />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="document-text-outline"
          title={t('notes.emptyTitle')}
          body={t(lineId ? 'notes.emptyLineBody' : 'notes.emptyBody')}
        />
      ) : (
        <FlashList
          {...LIST_DEFAULTS}
          data={lineId ? items.filter(item => item.note) : items}
          getItemType={item => (item.note ? 'note' : 'heading')}
          renderItem={({ item }) =>
            item.note ? (
              <NoteCard
                note={item.note}
                line={item.line}
                onEdit={() =>
                  navigation.navigate('NoteEditor', { noteId: item.id })
                }
                onOpenLine={openLine}
              />
            ) : (
              <SectionHeading text={t(`notes.${item.id}`)} />
            )
          }
        />
      )}
    </Page>
  );
}

/** The film's notes, newest first, and then the lines' in the film's order, each under its heading. */
function arrangeNotes(notes: Note[], linesById: Map<string, Line>): NoteItem[] {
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
