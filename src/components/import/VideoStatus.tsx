import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseTrack } from '../../domain/films/audioTracks';
import { hasWaveforms, heardTrack } from '../../domain/films/checkVideo';
import type { SoundTrack } from '../../domain/films/video';
import { useDevice } from '../../hooks/services';
import { useFormat } from '../../hooks/useFormat';
import type { ImportProblem } from '../../stores/library/importVideo';
import { InlineWarning } from '../common/InlineMessage';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { FileError, FileName } from './FileText';
import type { ImportStatus } from './useVideoImport';

export function VideoStatus({
  status,
}: {
  status: ImportStatus;
}): ReactElement {
  return (
    <>
      <FileName name={status.name} />
      <VideoDetails status={status} />
    </>
  );
}

function VideoDetails({ status }: { status: ImportStatus }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  if (status.kind === 'copying') {
    const { copiedBytes, sizeBytes } = status;
    const label = t('import.copying', { size: format.size(copiedBytes) });
    const share = sizeBytes ? copiedBytes / sizeBytes : 0;
    return (
      <>
        <Text type="small" colour="quiet">
          {label}
        </Text>
        <ProgressBar label={label} parts={[{ share, colour: 'gold' }]} />
      </>
    );
  }
  if (status.kind !== 'imported') return <Problem problem={status} />;

  const { durationMs, soundTracks } = status.video;
  const facts = [
    format.length(durationMs),
    status.codec,
    soundTracks.length > 0
      ? t('import.audioTracks', { count: soundTracks.length })
      : t('import.noSound'),
    format.size(status.sizeBytes),
  ];
  return (
    <>
      <Text type="small" colour="quiet">
        {facts.join(' · ')}
      </Text>
      <SoundWarnings tracks={soundTracks} />
    </>
  );
}

function SoundWarnings({ tracks }: { tracks: SoundTrack[] }): ReactElement {
  const { t } = useTranslation();
  const main = chooseTrack(tracks, null);
  const heard = heardTrack(tracks, null, useDevice().system);

  return (
    <>
      {main && main !== heard && (
        <InlineWarning text={t('import.otherTrack', { codec: main.codec })} />
      )}
      {heard && !hasWaveforms(heard) && (
        <InlineWarning text={t('common.toast.noWaveforms')} />
      )}
    </>
  );
}

function Problem({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const details = {
    codec: 'codec' in problem ? problem.codec : '',
    size: 'neededBytes' in problem ? format.size(problem.neededBytes) : '',
  };

  return (
    <FileError
      cause={t(`import.problems.${problem.kind}.cause`, details)}
      remedy={t(`import.problems.${problem.kind}.remedy`, details)}
    />
  );
}
