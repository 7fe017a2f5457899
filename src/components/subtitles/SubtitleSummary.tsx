import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { onOneRow } from '../../domain/lines/lines';
import type { Cue } from '../../domain/subtitles/cue';
import { isSentence } from '../../domain/subtitles/isSentence';
import { MAX_CUES, MAX_SUBTITLE_BYTES } from '../../domain/subtitles/limits';
import { useFormat } from '../../hooks/useFormat';
import type { RefusedSubtitles } from '../../stores/library/pickSubtitles';
import { FileName, FileError } from '../import/FileText';
import { Text } from '../ui/Text';

/** The first line shows at a glance whether it is the right file, read the right way. */
export function SubtitleSummary({
  file,
}: {
  file: { name: string; cues: Cue[] };
}): ReactElement {
  const { t } = useTranslation();
  const first = file.cues.find(cue => isSentence(cue.text));

  return (
    <>
      <FileName name={file.name} />
      <Text type="small" colour="quiet" numberOfLines={1}>
        {t('lines.count', { count: file.cues.length })}
        {first && ' · '}
        {first && (
          <Text type="quoteSmall" colour="quiet">
            “{onOneRow(first)}”
          </Text>
        )}
      </Text>
    </>
  );
}

export function RefusedFile({
  file,
}: {
  file: RefusedSubtitles;
}): ReactElement {
  const { t } = useTranslation();
  const limits = {
    size: useFormat().size(MAX_SUBTITLE_BYTES),
    lines: MAX_CUES,
  };

  return (
    <>
      <FileName name={file.name} />
      <FileError
        cause={t(`subtitles.problems.${file.problem}`, limits)}
        remedy={t('subtitles.remedy')}
      />
    </>
  );
}
