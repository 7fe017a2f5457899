import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Take } from '../../domain/takes/take';
import type { Waveform } from '../../domain/takes/waveform';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Lane } from './Lane';
import { TakePlayhead } from './Playhead';
import { TakesSheet } from './TakesSheet';
import { Bars, Melody } from './Waveform';

interface Props {
  take: Take;
  waveform: Waveform;
  original: Waveform | undefined;
  axisMs: number;
}

export function TakeLane({
  take,
  waveform,
  original,
  axisMs,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const takes = useAppSelector(state => state.shadowing.takes) ?? [];
  const isPlaying = useAppSelector(state => state.shadowing.isTakePlaying);
  const [isListOpen, setIsListOpen] = useState(false);
  const number = takes.indexOf(take) + 1;

  return (
    <>
      <Lane
        heading={
          <Touchable
            label={t('shadowing.takes')}
            onPress={() => setIsListOpen(true)}
            style={styles.opener}
          >
            <Text type="label" colour="violet">
              {t('shadowing.mine')} · {t('shadowing.take', { number })}
            </Text>
            <Icon name="caret-down" size={11} colour="violet" />
          </Touchable>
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
            style={layout.absoluteFill}
          >
            <Bars waveform={waveform} colour="violet" {...canvas} />
            {isPlaying && (
              <TakePlayhead
                originMs={waveform.startMs}
                durationMs={take.durationMs}
                canvas={canvas}
              />
            )}
            {take.speech?.voice && (
              <Melody waveform={waveform} reference={original} {...canvas} />
            )}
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

const styles = StyleSheet.create({
  // A full-size target that takes only a label's height from the card.
  opener: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginVertical: -14,
  },
});
