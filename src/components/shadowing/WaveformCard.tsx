import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { lengthOf, type Span } from '../../domain/span';
import {
  liveWaveform,
  speechWaveform,
  takeWaveform,
} from '../../domain/takes/waveform';
import { useAppSelector } from '../../hooks/store';
import {
  selectLivePeaks,
  selectTake,
  type Sound,
} from '../../stores/shadowing/selectors';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { axisTicksMs } from './axis';
import { Lane } from './Lane';
import { LiveLane } from './LiveLane';
import { OriginalLane } from './OriginalLane';
import { TakeLane } from './TakeLane';
import { TimeAxis } from './TimeAxis';

interface Props {
  span: Span;
  sound: Sound;
}

/** The actor's voice over the learner's, on one time axis. */
export function WaveformCard({ span, sound }: Props): ReactElement {
  const { t } = useTranslation();
  const take = useAppSelector(selectTake);
  const hasNoTakes = useAppSelector(
    state => state.shadowing.takes?.length === 0,
  );
  const livePeaks = useAppSelector(selectLivePeaks);

  const original = useMemo(
    () => (typeof sound === 'string' ? undefined : speechWaveform(sound)),
    [sound],
  );
  const mine = useMemo(
    () => (livePeaks ? liveWaveform(livePeaks) : take && takeWaveform(take)),
    [livePeaks, take],
  );
  const ticksMs = axisTicksMs(
    Math.max(original?.voiceMs ?? lengthOf(span), mine?.voiceMs ?? 0),
  );
  const axisMs = Math.max(...ticksMs);

  return (
    <Card style={styles.card}>
      <OriginalLane
        span={span}
        sound={sound}
        waveform={original}
        axisMs={axisMs}
      />
      <Divider />
      {mine && livePeaks && <LiveLane waveform={mine} axisMs={axisMs} />}
      {mine && !livePeaks && take && (
        <TakeLane
          take={take}
          waveform={mine}
          original={original}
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
          message={hasNoTakes ? t('shadowing.noTake') : undefined}
        />
      )}
      <TimeAxis ticksMs={ticksMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 7, paddingVertical: 12 },
});
