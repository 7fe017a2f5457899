import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Film } from '../../domain/films/film';
import { useAppDispatch } from '../../hooks/store';
import { changeFilm } from '../../stores/library/changeFilm';
import { Dialog } from '../common/Dialog';
import { TitleField } from './TitleField';

interface Props {
  film: Film;
  onClose(): void;
}

export function RenameDialog({ film, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [title, setTitle] = useState(film.title);

  async function rename(): Promise<void> {
    if (await dispatch(changeFilm(film.id, { title: title.trim() }))) onClose();
  }

  // The field keeps its own text. An overlay gets props a commit late, which would break composing.
  return (
    <Dialog
      title={t('film.rename')}
      confirmLabel={t('common.save')}
      canConfirm={title.trim() !== ''}
      onConfirm={rename}
      onClose={onClose}
    >
      <TitleField
        autoFocus
        title={title}
        defaultValue={film.title}
        onChangeText={setTitle}
      />
    </Dialog>
  );
}
