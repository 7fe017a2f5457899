import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import {
  selectIsVideoMissing,
  selectLines,
  selectSentences,
} from '../../stores/openFilm/selectors';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { ChangeDialog } from '../subtitles/ChangeDialog';
import { TimingPreview } from '../subtitles/TimingPreview';
import { TrackCard } from '../subtitles/TrackCard';
import { useSubtitleChanges } from '../subtitles/useSubtitleChanges';
import { Spinner } from '../ui/Spinner';

export function SubtitlesScreen(): ReactElement {
  const { t } = useTranslation();
  const changes = useSubtitleChanges();
  const isVideoMissing = useAppSelector(selectIsVideoMissing);
  const sentences = useAppSelector(selectSentences);
  const lines = useAppSelector(selectLines);

  return (
    <Page header={<Header title={t('subtitles.title')} />}>
      {lines.length > 0 && !isVideoMissing && (
        <TimingPreview lines={sentences.length > 0 ? sentences : lines} />
      )}
      <ScrollArea>
        <TrackCard slot="english" changes={changes} />
        <TrackCard slot="native" changes={changes} />
      </ScrollArea>
      {changes.isBusy && <Spinner />}
      {changes.question && (
        <ChangeDialog
          plan={changes.question}
          onConfirm={changes.confirm}
          onClose={changes.cancel}
        />
      )}
    </Page>
  );
}
