import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitleSlot } from '../../domain/lines/tracks';
import type { Cue } from '../../domain/subtitles/cue';
import { findSync } from '../../domain/subtitles/findSync';
import { AS_WRITTEN, retime } from '../../domain/subtitles/timing';
import {
  DraftMessages,
  PairingWarning,
  RefusedFile,
  SubtitleSummary,
} from '../subtitles/FileMessages';
import { LanguageChip } from '../subtitles/LanguageChip';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import { StepCard } from './StepCard';
import type { SubtitleDrafts } from './useSubtitleDrafts';

interface Props {
  step: number;
  slot: SubtitleSlot;
  subtitles: SubtitleDrafts;
  /** Undefined until there is a video. */
  durationMs: number | undefined;
}

export function SubtitleStep({
  step,
  slot,
  subtitles,
  durationMs = Infinity,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { drafts } = subtitles;
  const [draft, refusal] = [drafts[slot], subtitles.refusals[slot]];
  const isEmpty = !draft && !refusal;
  const settledState = draft ? 'done' : 'open';

  return (
    <StepCard
      heading={[step, t(`import.${slot}`), t('import.optional')]}
      state={refusal ? 'failed' : settledState}
    >
      {isEmpty && (
        <Text type="small" colour="quiet">
          {t(`subtitles.${slot}.hint`)}
        </Text>
      )}
      {draft && (
        <SubtitleSummary
          name={draft.name}
          cues={draft.cues}
          durationMs={durationMs}
        />
      )}
      {draft && <DraftMessages draft={draft} />}
      {slot === 'native' && draft && drafts.english && (
        <DraftPairing english={drafts.english.cues} native={draft.cues} />
      )}
      {refusal && <RefusedFile file={refusal} />}
      <ChipRow>
        {slot === 'native' && (
          <LanguageChip
            language={subtitles.nativeLanguage}
            onChoose={subtitles.setNativeLanguage}
          />
        )}
        <Chip
          label={t(`subtitles.${slot}.choose`)}
          text={t(isEmpty ? 'import.chooseFile' : 'import.chooseAgain')}
          isGold={refusal !== undefined}
          onPress={() => void subtitles.choose(slot)}
        />
        {refusal && (
          <Chip
            label={t('import.skip')}
            onPress={() => subtitles.dismissRefusal(slot)}
          />
        )}
        {draft && !refusal && (
          <Chip
            label={t(`subtitles.${slot}.remove`)}
            icon="trash-outline"
            text=""
            onPress={() => subtitles.remove(slot)}
          />
        )}
      </ChipRow>
    </StepCard>
  );
}

/** Judges the pair as it will be once Save has matched their timing. */
function DraftPairing({
  english,
  native,
}: Record<SubtitleSlot, Cue[]>): ReactElement {
  const cues = useMemo(
    () => ({
      english,
      native: retime(native, findSync(native, english) ?? AS_WRITTEN),
    }),
    [english, native],
  );
  return <PairingWarning cues={cues} />;
}
