import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { Take } from '../../domain/takes/take';
import { MARGIN_MS, type Waveform } from '../../domain/takes/waveform';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { HeadingButton, Lane } from './Lane';
import { TakesSheet } from './TakesSheet';
import { placeOnAxis } from './TimeAxis';
import { Bars, Melody } from './Waveform';
import { TakeCursor } from './WaveformCursor';

interface Placement {
  waveform: Waveform;
  /** How far along the axis it starts, so that a phrase's take lies under that phrase. */
  offsetMs: number;
  axisMs: number;
}

interface Props extends Placement {
  take: Take;
  takes: Take[];
  /** The actor's melody, to be dotted in under the take's. */
  original: Waveform | undefined;
}

export function TakeLane({
  take,
  takes,
  waveform,
  original,
  offsetMs,
  axisMs,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isPlaying = useAppSelector(state => state.shadowing.isTakePlaying);
  const [isListOpen, setIsListOpen] = useState(false);
  const name = t('shadowing.take', { number: takes.indexOf(take) + 1 });

  return (
    <>
      <Lane
        heading={
          <HeadingButton
            label={t('shadowing.takes')}
            onPress={() => setIsListOpen(true)}
          >
            <Text type="label" colour="violet">
              {t('shadowing.mine')} · {format.withSpeed(name, take.speed)}
            </Text>
            <Icon name="caret-down" size={11} colour="violet" />
          </HeadingButton>
        }
        lengthMs={waveform.voiceMs}
        axisMs={axisMs}
      >
        {canvas => (
          <View
            accessible
            role="img"
            aria-label={t('shadowing.takeWaveform', {
              length: format.seconds(waveform.voiceMs, 1),
            })}
            style={shiftedBy(offsetMs, axisMs)}
          >
            <Bars waveform={waveform} colour="violet" {...canvas} />
            {isPlaying && (
              <TakeCursor
                durationMs={waveform.voiceMs + 2 * MARGIN_MS}
                canvas={canvas}
              />
            )}
            <Melody waveform={waveform} original={original} {...canvas} />
          </View>
        )}
      </Lane>
      {isListOpen && (
        <TakesSheet
          takes={takes}
          chosen={take}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

/** The take as it grows. */
export function LiveLane({
  waveform,
  offsetMs,
  axisMs,
}: Placement): ReactElement {
  const { t } = useTranslation();

  return (
    <Lane
      heading={
        <Text type="label" colour="error">
          ● {t('shadowing.recording')}
        </Text>
      }
      lengthMs={waveform.voiceMs}
      axisMs={axisMs}
    >
      {canvas => (
        <View style={shiftedBy(offsetMs, axisMs)}>
          <Bars waveform={waveform} colour="violet" {...canvas} />
        </View>
      )}
    </Lane>
  );
}

function shiftedBy(offsetMs: number, axisMs: number): ViewStyle {
  return placeOnAxis({ startMs: 0, endMs: axisMs }, -offsetMs, axisMs);
}
