import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import type { Line } from '../../domain/lines/lines';
import { useAppSelector } from '../../hooks/store';
import { selectLinesById } from '../../stores/openFilm/selectors';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LIST_DEFAULTS } from '../common/lists';
import { Page } from '../common/Page';
import { SectionHeading } from '../common/SectionHeading';
import { arrangeNotes } from '../notes/arrangeNotes';
import { NoteCard } from '../notes/NoteCard';
import { Button } from '../ui/Button';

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
      { lineId: line.id },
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
