import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '../../domain/lines/drafts';
import { pairsPoorly } from '../../domain/subtitles/alignCues';
import type { Cue } from '../../domain/subtitles/cue';
import { retime } from '../../domain/subtitles/timing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { InlineMessage } from '../common/InlineMessage';
import { Chip } from '../ui/Chip';

interface Props {
  english: Cue[];
  native: Match & { cues: Cue[] };
  onUndo(): void;
}

/** How the native file sits against the English one. */
export function PairingMessages({
  english,
  native,
  onUndo,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { cues, isMatched } = native;
  // Too slow to judge again at each of several quick taps.
  const timing = useDebouncedValue(native.timing);
  const isPoor = useMemo(
    () => pairsPoorly(english, retime(cues, timing)),
    [english, cues, timing],
  );

  return (
    <>
      {isMatched && (
        <InlineMessage
          icon="checkmark-circle"
          colour="tealText"
          text={t('subtitles.matched')}
        >
          <Chip label={t('common.undo')} onPress={onUndo} />
        </InlineMessage>
      )}
      {isPoor && (
        <InlineMessage
          icon="warning-outline"
          colour="error"
          text={t('subtitles.pairsPoorly')}
        />
      )}
    </>
  );
}
