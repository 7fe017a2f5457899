import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitleDraft } from '../../domain/lines/drafts';
import { makesLine } from '../../domain/lines/lines';
import { lastStartedIndex } from '../../domain/lines/timeline';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { pairsPoorly } from '../../domain/subtitles/alignCues';
import type { Cue } from '../../domain/subtitles/cue';
import { detectNativeLanguage } from '../../domain/subtitles/detectLanguage';
import {
  MAX_CUES,
  MAX_SUBTITLE_BYTES,
} from '../../domain/subtitles/readSubtitles';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import type { RefusedSubtitles } from '../../stores/library/pickSubtitles';
import { InlineMessage, InlineWarning } from '../common/InlineMessage';
import { FileError, FileName } from '../import/FileText';
import { Text } from '../ui/Text';

interface SummaryProps {
  name: string;
  /** In film time. */
  cues: Cue[];
  durationMs: number;
}

/** The first line shows at a glance whether it is the right file, read the right way. */
export function SubtitleSummary({
  name,
  cues,
  durationMs,
}: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const lines = useMemo(
    () => cues.filter(cue => makesLine(cue, durationMs)),
    [cues, durationMs],
  );
  const [first] = lines;
  // Cues past the film's end are in no list, and often mean the wrong file.
  const overrunCount = cues.length - 1 - lastStartedIndex(cues, durationMs - 1);

  return (
    <>
      <FileName name={name} />
      <Text type="small" colour="quiet" numberOfLines={1}>
        {t('lines.count', { count: lines.length })}
        {first && ' · '}
        {first && (
          <Text type="quoteSmall" colour="quiet">
            “{first.text.replaceAll('\n', ' ')}”
          </Text>
        )}
      </Text>
      {overrunCount > 0 && (
        <InlineMessage
          icon="information-circle-outline"
          colour={overrunCount > cues.length / 2 ? 'error' : 'quiet'}
          text={t('subtitles.overrun', { count: overrunCount })}
        />
      )}
    </>
  );
}

/** What reading a file did to it. */
export function DraftMessages({
  draft,
}: {
  draft: SubtitleDraft;
}): ReactElement {
  const { t } = useTranslation();
  const { cues, language, isFromBilingualFile, brokenCount } = draft;
  const isMisplaced = useMemo(
    () => language === 'en' && detectNativeLanguage(cues) !== undefined,
    [language, cues],
  );

  return (
    <>
      {isMisplaced && <InlineWarning text={t('subtitles.notEnglish')} />}
      {isFromBilingualFile && (
        <InlineMessage
          icon="language"
          colour="tealText"
          text={t('subtitles.bilingual')}
        />
      )}
      {brokenCount > 0 && (
        <InlineMessage
          icon="information-circle-outline"
          text={t('subtitles.leftOut', { count: brokenCount })}
        />
      )}
    </>
  );
}

export function PairingWarning({
  cues,
}: {
  cues: Record<SubtitleSlot, Cue[]>;
}): ReactElement | null {
  const { t } = useTranslation();
  // Too slow to judge again at each of several quick taps.
  const { english, native } = useDebouncedValue(cues);
  const isPoor = useMemo(() => pairsPoorly(english, native), [english, native]);

  return isPoor ? <InlineWarning text={t('subtitles.pairsPoorly')} /> : null;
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
