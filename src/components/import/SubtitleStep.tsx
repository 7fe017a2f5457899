import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitleSlot } from '../../domain/lines/tracks';
import { DraftMessages } from '../subtitles/DraftMessages';
import { LanguageChip } from '../subtitles/LanguageChip';
import { OverrunMessage } from '../subtitles/OverrunMessage';
import { PairingMessages } from '../subtitles/PairingMessages';
import { RefusedFile, SubtitleSummary } from '../subtitles/SubtitleSummary';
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
  const { drafts, nativeMatch } = subtitles;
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
      {draft && <SubtitleSummary file={draft} />}
      {draft && <DraftMessages draft={draft} />}
      {slot === 'english' && draft && (
        <OverrunMessage cues={draft.cues} durationMs={durationMs} />
      )}
      {slot === 'native' && draft && drafts.english && (
        <PairingMessages
          english={drafts.english.cues}
          native={{ cues: draft.cues, ...nativeMatch }}
          onUndo={subtitles.undoMatch}
        />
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
        {!isEmpty && (
          <Chip
            label={t(refusal ? 'import.skip' : `subtitles.${slot}.remove`)}
            text={t(refusal ? 'import.skip' : 'common.remove')}
            onPress={() => subtitles.skip(slot)}
          />
        )}
      </ChipRow>
    </StepCard>
  );
}
