import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Trace } from '../../domain/takes/trace';
import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { layout } from '../ui/layout';
import type { Canvas } from './axis';
import { BAR_WIDTH, barsPath, melodyPath } from './waveformPaths';

const LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface Props extends Canvas {
  trace: Trace;
}

export const Bars = memo(function Bars({
  trace,
  colour,
  ...canvas
}: Props & { colour: Colour }): ReactElement {
  const stroke = usePalette()[colour];

  return (
    <Svg width={canvas.width} height={canvas.height} style={layout.cover}>
      <Path
        {...LINE}
        d={barsPath(trace, canvas)}
        stroke={stroke}
        strokeWidth={BAR_WIDTH}
      />
    </Svg>
  );
});

/** A voice's melody, over the dotted ghost of the one that it is copying. */
export const Melody = memo(function Melody({
  trace,
  ghost,
  ...canvas
}: Props & { ghost?: Trace }): ReactElement {
  const palette = usePalette();
  const path = melodyPath(trace, canvas);
  const ghostPath =
    ghost && melodyPath(ghost, canvas, trace.voiceMs / ghost.voiceMs);

  return (
    <Svg width={canvas.width} height={canvas.height} style={layout.cover}>
      {ghostPath !== undefined && (
        <>
          <Path
            {...LINE}
            d={ghostPath}
            stroke={palette.card}
            strokeWidth={4.5}
          />
          <Path
            {...LINE}
            d={ghostPath}
            stroke={palette.gold}
            strokeWidth={2.2}
            strokeDasharray="1.5 4"
          />
        </>
      )}
      <Path {...LINE} d={path} stroke={palette.card} strokeWidth={4.5} />
      <Path {...LINE} d={path} stroke={palette.text} strokeWidth={1.8} />
    </Svg>
  );
});
