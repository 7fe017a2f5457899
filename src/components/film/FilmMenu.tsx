import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  type DeleteCounts,
  readDeleteCounts,
  removeFilm,
} from '../../stores/library/removeFilm';
import { selectEntry } from '../../stores/library/selectors';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Divider } from '../ui/Divider';
import { ReimportAction } from './ReimportAction';
import { RenameDialog } from './RenameDialog';

interface Props {
  filmId: string;
  onClose(): void;
  onDeleted?(): void;
}

/** Offers Re-import, Rename and Delete, and then asks the question that goes with each. */
export function FilmMenu({ filmId, onClose, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { film, laps } = useAppSelector(state => selectEntry(state, filmId));
  const [isRenaming, setIsRenaming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [deleteCounts, setDeleteCounts] = useState<DeleteCounts | null>(null);

  async function remove(): Promise<void> {
    setIsDeleting(true);
    if (await dispatch(removeFilm(filmId))) onDeleted?.();
    onClose();
  }

  if (isRenaming) return <RenameDialog film={film} onClose={onClose} />;

  if (deleteCounts) {
    return (
      <Dialog
        isDestructive
        title={t('film.delete.title', { title: film.title })}
        body={t('film.delete.body', {
          laps: t('film.lapCount', { count: laps.length }),
          takes: t('shadowing.takeCount', { count: deleteCounts.takeCount }),
          notes: t('notes.count', { count: deleteCounts.noteCount }),
        })}
        confirmLabel={t('common.delete')}
        isBusy={isDeleting}
        onConfirm={remove}
        onClose={onClose}
      />
    );
  }

  return (
    <ReimportAction film={film} onDone={onClose}>
      {(reimport, status) => (
        <Sheet
          title={film.title}
          isBusy={reimport.isDisabled}
          onClose={onClose}
        >
          {status}
          <ListRow {...reimport} />
          <Divider />
          <ListRow
            icon="pencil-outline"
            label={t('film.rename')}
            onPress={() => setIsRenaming(true)}
          />
          <Divider />
          <ListRow
            isDestructive
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() =>
              void dispatch(readDeleteCounts(filmId)).then(setDeleteCounts)
            }
          />
        </Sheet>
      )}
    </ReimportAction>
  );
}
