import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { phraseBetween } from '../../domain/lines/trim';
import type { Span } from '../../domain/span';
import type { Waveform } from '../../domain/takes/waveform';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { changeOptions, playOriginal } from '../../stores/shadowing/listening';
import type { Sound } from '../../stores/shadowing/selectors';
import { optionsChanged } from '../../stores/shadowing/slice';
import { themedStyles } from '../../theme/useTheme';
import { DragArea, type Drag } from '../ui/DragArea';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Lane } from './Lane';
import { FilmPlayhead } from './Playhead';
import { Bars, Melody } from './Waveform';
import { placeOnAxis } from './axis';

interface Props {
  span: Span;
  sound: Sound;
  waveform: Waveform | undefined;
  axisMs: number;
}

export function OriginalLane({
  span,
  sound,
  waveform,
  axisMs,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(
    state => state.shadowing.audio === 'original',
  );
  const phrase = useAppSelector(state => state.shadowing.phrase);
  const [dragged, setDragged] = useState<Span | null>(null);
  const marked = dragged ?? phrase;
  const originMs = span.startMs + (waveform?.startMs ?? 0);

  const phraseOf = ({ from, to }: Drag): Span | null =>
    phraseBetween(originMs + from * axisMs, originMs + to * axisMs, span);

  function loopPhrase(drag: Drag): void {
    dispatch(optionsChanged({ phrase: phraseOf(drag), isLooping: true }));
    void dispatch(playOriginal());
  }

  return (
    <Lane
      heading={
        <Text type="label" colour="goldText" style={layout.shrink}>
          {t(phrase ? 'shadowing.originalPhrase' : 'shadowing.original')}
        </Text>
      }
      lengthMs={waveform?.voiceMs}
      axisMs={axisMs}
      message={
        typeof sound === 'string'
          ? t(`shadowing.noWaveform.${sound}`)
          : undefined
      }
    >
      {canvas =>
        waveform && (
          <DragArea
            testID="original"
            accessible
            role="img"
            aria-label={t('shadowing.originalWaveform', {
              length: format.seconds(waveform.voiceMs, 1),
            })}
            onDrag={drag => setDragged(drag && phraseOf(drag))}
            onDrop={loopPhrase}
            onTap={() => phrase && dispatch(changeOptions({ phrase: null }))}
            style={layout.absoluteFill}
          >
            <Bars waveform={waveform} colour="gold" {...canvas} />
            {isPlaying && <FilmPlayhead originMs={originMs} canvas={canvas} />}
            <Melody waveform={waveform} {...canvas} />
            {marked && (
              <View
                style={[styles.phrase, placeOnAxis(marked, originMs, axisMs)]}
              />
            )}
          </DragArea>
        )
      }
    </Lane>
  );
}

const useStyles = themedStyles(palette => ({
  phrase: {
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.goldText,
    backgroundColor: `${palette.gold}26`,
  },
}));
