import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Passage } from '../../domain/lines/passages';
import { lengthOf } from '../../domain/span';
import {
  liveWaveform,
  MARGIN_MS,
  speechWaveform,
  takeWaveform,
  type Waveform,
} from '../../domain/takes/waveform';
import { useAppSelector } from '../../hooks/store';
import {
  selectDrawnSpan,
  selectLivePeaks,
  selectTake,
  selectTakes,
} from '../../stores/shadowing/selectors';
import type { Sound } from '../../stores/sounds';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { Lane } from './Lane';
import { OriginalLane } from './OriginalLane';
import { LiveLane, TakeLane } from './TakeLane';
import { axisTicksMs, TimeAxis } from './TimeAxis';
import { useReference, useSound } from './useSound';

interface Props {
  passage: Passage;
  showsReferenceMelody: boolean;
}

/** The actor's voice over the learner's, on one axis of the time that each takes to hear. */
export function WaveformCard({
  passage,
  showsReferenceMelody,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const takes = useAppSelector(state => selectTakes(state, passage));
  const take = useAppSelector(state => selectTake(state, passage));
  const livePeaks = useAppSelector(selectLivePeaks);
  const span = useAppSelector(
    state => selectDrawnSpan(state, passage),
    shallowEqual,
  );
  const reference = useReference(passage);
  const sound = useSound(span);

  const original = useWaveform(sound);
  const compared = useWaveform(useSound(reference));
  const mine = useMemo(
    () => (livePeaks ? liveWaveform(livePeaks) : take && takeWaveform(take)),
    [livePeaks, take],
  );

  const originalStartMs = span.startMs + (original?.startMs ?? 0);
  const comparedStartMs = reference.startMs + (compared?.startMs ?? 0);
  const offsetMs =
    Math.max(0, comparedStartMs - originalStartMs) / reference.speed;
  const mineEndMs = offsetMs + (mine?.voiceMs ?? 0);
  const originalMs = (original?.voiceMs ?? lengthOf(span)) / reference.speed;
  const ticksMs = axisTicksMs(Math.max(originalMs, mineEndMs));
  const axisMs = Math.max(...ticksMs);

  return (
    <Card style={styles.card}>
      <View style={styles.lanes}>
        <OriginalLane
          passage={passage}
          span={span}
          sound={sound}
          waveform={original}
          reference={reference}
          axisMs={axisMs}
        />
        <Divider />
        {mine && livePeaks && (
          <>
            <LiveLane waveform={mine} offsetMs={offsetMs} axisMs={axisMs} />
            <View
              style={[
                styles.recordingHead,
                { left: `${(100 * (mineEndMs + MARGIN_MS)) / axisMs}%` },
              ]}
            />
          </>
        )}
        {mine && !livePeaks && take && takes && (
          <TakeLane
            take={take}
            takes={takes}
            waveform={mine}
            original={showsReferenceMelody ? compared : undefined}
            offsetMs={offsetMs}
            axisMs={axisMs}
          />
        )}
        {!mine && (
          <Lane
            heading={
              <Text type="label" colour="violet">
                {t('shadowing.mine')}
              </Text>
            }
            axisMs={axisMs}
            message={takes && t('shadowing.noTake')}
          />
        )}
      </View>
      <TimeAxis ticksMs={ticksMs} />
    </Card>
  );
}

function useWaveform(sound: Sound): Waveform | undefined {
  return useMemo(
    () => (sound.status === 'ready' ? speechWaveform(sound.speech) : undefined),
    [sound],
  );
}

const useStyles = themedStyles(palette => ({
  card: { flexGrow: 1, gap: 4, paddingTop: 12, paddingBottom: 10 },
  lanes: { flexGrow: 1, gap: 6 },
  recordingHead: {
    position: 'absolute',
    top: 30,
    bottom: 0,
    width: 2,
    borderRadius: 1,
    backgroundColor: palette.text,
  },
}));
