import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { measureStorage, type StorageUse } from '../../stores/files';
import { removeEverything } from '../../stores/library/removeFilm';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { SettingsGroup } from './SettingsGroup';

export function StorageGroup({ onErased }: { onErased(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [used, setUsed] = useState<StorageUse | null>(null);
  const [erasing, setErasing] = useState<'asking' | 'busy' | null>(null);

  useEffect(() => {
    void dispatch(measureStorage()).then(setUsed);
  }, [dispatch]);

  async function erase(): Promise<void> {
    setErasing('busy');
    if (await dispatch(removeEverything())) onErased();
    setErasing(null);
  }

  return (
    <>
      <SettingsGroup heading={t('settings.storage')}>
        <ListRow
          icon="film-outline"
          label={t('settings.films')}
          detail={used ? format.size(used.filmBytes) : '…'}
        />
        <ListRow
          icon="mic-outline"
          label={t('settings.takes')}
          detail={used ? format.size(used.takeBytes) : '…'}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('settings.deleteAll')}
          onPress={() => setErasing('asking')}
        />
      </SettingsGroup>
      {erasing && (
        <Dialog
          isDestructive
          title={t('settings.deleteAllQuestion')}
          body={t('settings.deleteAllBody')}
          confirmLabel={t('settings.deleteAllConfirm')}
          isBusy={erasing === 'busy'}
          onConfirm={erase}
          onClose={() => setErasing(null)}
        />
      )}
    </>
  );
}
