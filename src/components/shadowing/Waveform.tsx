import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Waveform } from '../../domain/takes/waveform';
import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { layout } from '../ui/layout';
import type { Canvas } from './TimeAxis';
import { BAR_WIDTH, barsPath, melodyPath } from './waveformPaths';

const LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface Props extends Canvas {
  waveform: Waveform;
}

export const Bars = memo(function Bars({
  waveform,
  colour,
  ...canvas
}: Props & { colour: Colour }): ReactElement {
  const stroke = usePalette()[colour];

  return (
    <Svg
      width={canvas.width}
      height={canvas.height}
      style={layout.absoluteFill}
    >
      <Path
        {...LINE}
        d={barsPath(waveform, canvas)}
        stroke={stroke}
        strokeWidth={BAR_WIDTH}
      />
    </Svg>
  );
});

/** A voice's melody, over a dotted line for the one that it is copying. */
export const Melody = memo(function Melody({
  waveform,
  original,
  ...canvas
}: Props & { original?: Waveform }): ReactElement {
  const palette = usePalette();
  const path = melodyPath(waveform, canvas);
  const originalPath =
    original &&
    melodyPath(original, canvas, waveform.voiceMs / original.voiceMs);

  return (
    <Svg
      width={canvas.width}
      height={canvas.height}
      style={layout.absoluteFill}
    >
      {originalPath !== undefined && (
        <>
          <Path
            {...LINE}
            d={originalPath}
            stroke={palette.card}
            strokeWidth={4.5}
          />
          <Path
            {...LINE}
            d={originalPath}
            stroke={palette.gold}
            strokeWidth={2.2}
            strokeDasharray="1.5 4"
            testID="reference-melody"
          />
        </>
      )}
      <Path {...LINE} d={path} stroke={palette.card} strokeWidth={4.5} />
      <Path {...LINE} d={path} stroke={palette.text} strokeWidth={1.8} />
    </Svg>
  );
});
