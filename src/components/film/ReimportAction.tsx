import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameLength, type FilmVideo } from '../../domain/films/film';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { replaceVideo } from '../../stores/library/replaceVideo';
import { selectFilm } from '../../stores/openFilm/selectors';
import { clockTime } from '../../utils/clockTime';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { useVideoImport } from '../import/useVideoImport';
import { VideoStatus } from '../import/VideoStatus';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** Film home's main action while the video's file is missing. */
export function ReimportAction(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const film = useAppSelector(selectFilm);
  const importing = useVideoImport(film.id);
  const [otherLength, setOtherLength] = useState<FilmVideo | null>(null);

  async function save(video: FilmVideo): Promise<void> {
    setOtherLength(null);
    await importing.keepIf(dispatch(replaceVideo(film.id, video)));
  }

  async function choose(): Promise<void> {
    const picked = await importing.choose();
    if (!picked) return;
    if (isSameLength(film, picked.video)) await save(picked.video);
    else setOtherLength(picked.video);
  }

  return (
    <>
      {importing.status ? (
        <Card>
          <VideoStatus status={importing.status} />
        </Card>
      ) : (
        <Notice
          icon="alert-circle"
          colour="error"
          message={t('film.videoMissing')}
        />
      )}
      <Button
        icon="folder-open-outline"
        label={t('film.reimport')}
        isDisabled={importing.status?.kind === 'copying'}
        onPress={choose}
      />
      {otherLength && (
        <Dialog
          title={t('film.otherLength.title')}
          body={t('film.otherLength.body', {
            before: clockTime(film.durationMs),
            after: clockTime(otherLength.durationMs),
          })}
          confirmLabel={t('film.otherLength.confirm')}
          onConfirm={() => void save(otherLength)}
          onClose={() => {
            setOtherLength(null);
            importing.discard();
          }}
        />
      )}
    </>
  );
}
