import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UNMATCHED } from '../../domain/lines/drafts';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { adjustTrack } from '../../stores/openFilm/adjustTrack';
import {
  selectCues,
  selectDurationMs,
  selectTracks,
} from '../../stores/openFilm/selectors';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import { DraftMessages } from './DraftMessages';
import { LanguageChip } from './LanguageChip';
import { OverrunMessage } from './OverrunMessage';
import { PairingMessages } from './PairingMessages';
import { RefusedFile, SubtitleSummary } from './SubtitleSummary';
import { TimingControls } from './TimingControls';
import type { SubtitleChanges } from './useSubtitleChanges';

interface Props {
  slot: SubtitleSlot;
  changes: SubtitleChanges;
}

export function TrackCard({ slot, changes }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { english, [slot]: track } = useAppSelector(selectTracks);
  const cues = useAppSelector(selectCues)[slot];
  const durationMs = useAppSelector(selectDurationMs);
  const [draft, refusal] = [changes.justSaved[slot], changes.refusals[slot]];

  return (
    <Card outline={refusal ? 'error' : 'hairline'} style={styles.card}>
      <Text type="label" colour="goldText">
        {t(`subtitles.${slot}.name`)}
      </Text>
      {track ? (
        <SubtitleSummary file={track} />
      ) : (
        <Text type="small" colour="quiet">
          {t(`subtitles.${slot}.hint`)}
        </Text>
      )}
      {draft && <DraftMessages draft={draft} />}
      <OverrunMessage cues={cues} durationMs={durationMs} />
      {slot === 'native' && track && english && (
        <PairingMessages
          english={english.cues}
          native={track}
          onUndo={() => void dispatch(adjustTrack(slot, UNMATCHED))}
        />
      )}
      {track && <TimingControls slot={slot} timing={track.timing} />}
      {refusal && <RefusedFile file={refusal} />}
      <ChipRow>
        {slot === 'native' && track && (
          <LanguageChip
            language={track.language}
            onChoose={language =>
              void dispatch(adjustTrack(slot, { language }))
            }
          />
        )}
        <Chip
          icon={track ? 'swap-horizontal' : 'add'}
          label={t(`subtitles.${slot}.${track ? 'replace' : 'choose'}`)}
          text={t(track ? 'subtitles.replace' : 'import.chooseFile')}
          isGold={!track}
          onPress={() => void changes.choose(slot)}
        />
        {track && (
          <Chip
            icon="trash-outline"
            colour="error"
            label={t(`subtitles.${slot}.remove`)}
            text={t('common.remove')}
            onPress={() => void changes.remove(slot)}
          />
        )}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingBottom: 8 } });
