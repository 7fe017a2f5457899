import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { leadingSlot, type SubtitleSlot } from '../../domain/lines/tracks';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectCues,
  selectDurationMs,
  selectTracks,
} from '../../stores/openFilm/selectors';
import { adjustSubtitles } from '../../stores/openFilm/timing';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import {
  DraftMessages,
  PairingWarning,
  RefusedFile,
  SubtitleSummary,
} from './FileMessages';
import { LanguageChip } from './LanguageChip';
import { TimingControls } from './TimingControls';
import type { Preview } from './TimingPreview';
import type { SubtitleChanges } from './useSubtitleChanges';

interface Props {
  slot: SubtitleSlot;
  changes: SubtitleChanges;
  preview: Preview | null;
}

export function TrackCard({ slot, changes, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const cues = useAppSelector(selectCues);
  const durationMs = useAppSelector(selectDurationMs);
  const [track, draft, refusal] = [
    tracks[slot],
    changes.justSaved[slot],
    changes.refusals[slot],
  ];

  return (
    <Card outline={refusal ? 'error' : 'hairline'} style={styles.card}>
      <Text type="label" colour="goldText">
        {t(`subtitles.${slot}.name`)}
      </Text>
      {track ? (
        <SubtitleSummary
          name={track.name}
          cues={cues[slot]}
          durationMs={durationMs}
        />
      ) : (
        <Text type="small" colour="quiet">
          {t(`subtitles.${slot}.hint`)}
        </Text>
      )}
      {draft && <DraftMessages draft={draft} />}
      {track && (
        <TimingControls
          slot={slot}
          track={track}
          preview={slot === leadingSlot(tracks) ? preview : null}
        />
      )}
      {slot === 'native' && track && tracks.english && (
        <PairingWarning cues={cues} />
      )}
      {refusal && <RefusedFile file={refusal} />}
      <ChipRow>
        <Chip
          icon={track ? 'swap-horizontal' : 'add'}
          label={t(`subtitles.${slot}.${track ? 'replace' : 'choose'}`)}
          text={t(track ? 'subtitles.replace' : 'import.chooseFile')}
          isGold={!track}
          onPress={() => void changes.choose(slot)}
        />
        {refusal && (
          <Chip
            label={t('import.skip')}
            onPress={() => changes.dismissRefusal(slot)}
          />
        )}
        {track && !refusal && (
          <Chip
            icon="trash-outline"
            colour="error"
            label={t(`subtitles.${slot}.remove`)}
            text={t('common.remove')}
            onPress={() => void changes.remove(slot)}
          />
        )}
        {slot === 'native' && track && !refusal && (
          <LanguageChip
            language={track.language}
            onChoose={language =>
              void dispatch(adjustSubtitles(slot, { language }))
            }
          />
        )}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingBottom: 8 } });
