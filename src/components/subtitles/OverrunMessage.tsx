import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lastStartedIndex } from '../../domain/lines/timeline';
import type { Cue } from '../../domain/subtitles/cue';
import { InlineMessage } from '../common/InlineMessage';

interface Props {
  cues: Cue[];
  durationMs: number;
}

/** Cues past the film's end are in no list, and often mean the wrong file. */
export function OverrunMessage({
  cues,
  durationMs,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const count = cues.length - 1 - lastStartedIndex(cues, durationMs - 1);
  if (count === 0) return null;

  return (
    <InlineMessage
      icon="information-circle-outline"
      colour={count > cues.length / 2 ? 'error' : 'quiet'}
      text={t('subtitles.overrun', { count })}
    />
  );
}
