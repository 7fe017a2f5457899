import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { selectLeadingLines } from '../../stores/openFilm/selectors';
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
  const lines = useAppSelector(selectLeadingLines);

  return (
    <Page header={<Header title={t('subtitles.title')} />}>
      <TimingPreview lines={lines}>
        {preview => (
          <ScrollArea>
            <TrackCard slot="english" changes={changes} preview={preview} />
            <TrackCard slot="native" changes={changes} preview={preview} />
          </ScrollArea>
        )}
      </TimingPreview>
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
