import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { MAX_NOTE_LENGTH, type Note } from '../../domain/note';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { removeNote, saveNote } from '../../stores/openFilm/lineWork';
import { selectFilmId, selectLinesById } from '../../stores/openFilm/selectors';
import { Dialog } from '../common/Dialog';
import { Header } from '../common/Header';
import { LeaveGuard } from '../common/LeaveGuard';
import { Page } from '../common/Page';
import { LineQuote } from '../notes/LineQuote';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function NoteEditorScreen({
  navigation,
  route,
}: ScreenProps<'NoteEditor'>): ReactElement {
  const { noteId, lineId = null } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filmId = useAppSelector(selectFilmId);
  const linesById = useAppSelector(selectLinesById);
  const saved = useAppSelector(state =>
    state.openFilm.notes.find(({ id }) => id === noteId),
  );
  const [note] = useState((): Omit<Note, 'updatedAt'> => {
    const quote = linesById.get(lineId ?? '')?.english ?? null;
    return saved ?? { id: nanoid(), filmId, lineId, quote, text: '' };
  });
  const [typed, setTyped] = useState(note.text);
  const [isDone, setIsDone] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const text = typed.trim();
  // No maxLength, which would silently drop the end of a long paste.
  const isTooLong = text.length > MAX_NOTE_LENGTH;

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  async function save(): Promise<void> {
    const updatedAt = new Date().toISOString();
    setIsDone(await dispatch(saveNote({ ...note, text, updatedAt })));
  }

  return (
    <Page
      header={
        <Header
          title={t(noteId ? 'notes.edit' : 'notes.new')}
          action={
            saved && (
              <IconButton
                icon="trash-outline"
                label={t('notes.delete')}
                onPress={() => setIsDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={text === '' || isTooLong}
          onPress={save}
        />
      }
    >
      <Card outline={isTooLong ? 'error' : 'hairline'} style={styles.card}>
        {note.quote !== null && (
          <LineQuote
            text={note.quote}
            startMs={linesById.get(note.lineId ?? '')?.startMs}
          />
        )}
        <TextField
          label={t('notes.field')}
          placeholder={t('notes.placeholder')}
          value={typed}
          multiline
          autoFocus
          onChangeText={setTyped}
          style={styles.field}
        />
        <Text
          type="small"
          colour={isTooLong ? 'error' : 'quiet'}
          style={styles.count}
        >
          {t(isTooLong ? 'notes.tooLong' : 'notes.length', {
            length: text.length,
            limit: MAX_NOTE_LENGTH,
          })}
        </Text>
      </Card>
      {isDeleting && saved && (
        <Dialog
          isDestructive
          title={t('notes.deleteQuestion')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void dispatch(removeNote(saved)).then(setIsDone)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <LeaveGuard
        isOn={text !== note.text && !isDone}
        question={t('notes.discardQuestion')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 10 },
  field: { flex: 1, verticalAlign: 'top' },
  count: { textAlign: 'right' },
});
