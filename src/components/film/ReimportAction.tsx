import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasWaveforms, heardTrack } from '../../domain/films/checkVideo';
import {
  type Film,
  type FilmVideo,
  isSameLength,
} from '../../domain/films/film';
import { useDevice } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import { replaceVideo } from '../../stores/library/importVideo';
import { toastShown } from '../../stores/toast';
import { clockTime } from '../../utils/clockTime';
import { Dialog } from '../common/Dialog';
import { useVideoImport } from '../import/useVideoImport';
import { VideoStatus } from '../import/VideoStatus';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import type { TouchableProps } from '../ui/Touchable';

interface Props {
  film: Film;
  onDone?(): void;
  /** The button is disabled while a copy is under way. */
  children(
    button: TouchableProps & { icon: IconName },
    status: ReactNode,
  ): ReactElement;
}

/** "Re-import video", with its progress, and its question about a video of another length. */
export function ReimportAction({
  film,
  onDone,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useDevice();
  const dispatch = useAppDispatch();
  const importing = useVideoImport(film.id);
  const [otherLength, setOtherLength] = useState<FilmVideo | null>(null);

  async function save(video: FilmVideo): Promise<void> {
    setOtherLength(null);
    if (!(await importing.save(replaceVideo(film.id, video)))) return;

    const track = heardTrack(video.soundTracks, film.audioTrackId, system);
    if (track && !hasWaveforms(track))
      dispatch(toastShown({ kind: 'noWaveforms' }));
    onDone?.();
  }

  async function choose(): Promise<void> {
    const video = await importing.choose();
    if (!video) return;
    if (isSameLength(film, video)) await save(video);
    else setOtherLength(video);
  }

  return (
    <>
      {children(
        {
          icon: 'folder-open-outline',
          label: t('film.reimport'),
          isDisabled: importing.status?.kind === 'copying',
          onPress: choose,
        },
        importing.status && (
          <Card>
            <VideoStatus status={importing.status} />
          </Card>
        ),
      )}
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
