import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { manualTimingChange } from '../../domain/lines/changeTracks';
import {
  leadingSlot,
  type SubtitleSlot,
  type SubtitleTrack,
} from '../../domain/lines/tracks';
import {
  correctDrift,
  isAsWritten,
  type Timing,
} from '../../domain/subtitles/timing';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectTracks } from '../../stores/openFilm/selectors';
import { adjustSubtitles, requestFit } from '../../stores/openFilm/timing';
import { TOUCH_TARGET } from '../../theme/tokens';
import { InlineMessage } from '../common/InlineMessage';
import { LineQuote } from '../notes/LineQuote';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Divider } from '../ui/Divider';
import { ProgressBar } from '../ui/ProgressBar';
import { Stepper } from '../ui/Stepper';
import type { Preview } from './TimingPreview';

const STEP_MS = 100;
/** From a subtitle appearing to its first word, and from that to a tap. */
const REACTION_MS = 300;

interface Props {
  slot: SubtitleSlot;
  track: SubtitleTrack;
  /** Given to the file whose lines the preview plays. */
  preview: Preview | null;
}

export function TimingControls({ slot, track, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { timing, syncStatus } = track;
  // Correcting drift leaves the line that was last set by ear where it is.
  const [heardMs, setHeardMs] = useState<number | null>(null);
  const showsManualSync = ['unsure', 'manual', 'unchecked'].includes(
    syncStatus,
  );

  const setTiming = (to: Timing): void =>
    void dispatch(adjustSubtitles(slot, manualTimingChange(to)));
  const shift = (byMs: number): void =>
    setTiming({ ...timing, offsetMs: timing.offsetMs + byMs });

  function markHeard({ line, readPositionMs }: Preview): void {
    const positionMs = readPositionMs();
    if (positionMs === null) return;
    setHeardMs(positionMs - REACTION_MS);
    shift(positionMs - REACTION_MS - line.startMs);
  }

  const driftChip = (drift: 'early' | 'late'): ReactElement => (
    <Chip
      label={t(`subtitles.drifts.${drift}`)}
      onPress={() =>
        setTiming(correctDrift(timing, drift, heardMs ?? timing.offsetMs))
      }
    />
  );

  return (
    <>
      <SyncMessage slot={slot} track={track} />
      <Stepper
        label={format.withSpeed(t('subtitles.timing'), timing.rate)}
        name={t(`subtitles.${slot}.name`)}
        valueAfter={steps => format.shift(timing.offsetMs + steps * STEP_MS, 1)}
        onStep={steps => shift(steps * STEP_MS)}
      />
      {preview && showsManualSync && (
        <View style={styles.manualSync}>
          <LineQuote text={preview.line[slot]} />
          <Button
            tone="card"
            icon="ear-outline"
            label={t('subtitles.tapWhenHeard')}
            onPress={() => markHeard(preview)}
          />
          <ChipRow>
            {driftChip('early')}
            {driftChip('late')}
          </ChipRow>
          <Divider />
        </View>
      )}
    </>
  );
}

/** Where the timing came from, with Undo or the offer to fit it. */
function SyncMessage({
  slot,
  track,
}: Omit<Props, 'preview'>): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const share = useAppSelector(
    state => state.openFilm.fitProgress[track.id] ?? 0,
  );
  const { syncStatus: status } = track;
  const done = { icon: 'checkmark-circle', colour: 'tealText' } as const;
  const undo = (
    <Chip
      label={t('common.undo')}
      onPress={() =>
        void dispatch(
          adjustSubtitles(slot, manualTimingChange(track.manualTiming)),
        )
      }
    />
  );

  if (slot !== leadingSlot(tracks)) {
    if (status !== 'matched' || isAsWritten(track.timing)) return null;
    // The tick is only for a match to a timing that the sound has confirmed.
    const isConfirmed = ['fitted', 'inStep'].includes(
      tracks.english?.syncStatus ?? '',
    );
    return (
      <InlineMessage
        icon="link-outline"
        {...(isConfirmed && done)}
        text={t('subtitles.sync.matched')}
      >
        {undo}
      </InlineMessage>
    );
  }

  if (status === 'pending') {
    return (
      <View style={styles.progress}>
        <InlineMessage icon="pulse" text={t('subtitles.sync.pending')} />
        <ProgressBar
          label={t('subtitles.sync.pending')}
          parts={[{ share, colour: 'gold' }]}
        />
      </View>
    );
  }

  if (status === 'fitted' || status === 'inStep') {
    return (
      <View style={styles.progress}>
        <InlineMessage {...done} text={t(`subtitles.sync.${status}`)}>
          {status === 'fitted' && undo}
        </InlineMessage>
      </View>
    );
  }

  return (
    <InlineMessage
      icon="information-circle-outline"
      text={t(`subtitles.sync.${status === 'matched' ? 'unchecked' : status}`)}
    >
      <Chip
        label={t(status === 'unsure' ? 'common.retry' : 'subtitles.fit')}
        isGold={status === 'unchecked'}
        onPress={() => void dispatch(requestFit(slot))}
      />
    </InlineMessage>
  );
}

const styles = StyleSheet.create({
  // As high as a message with a chip, so that the stepper under it stays put.
  progress: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 6 },
  manualSync: { gap: 8, paddingVertical: 6 },
});
