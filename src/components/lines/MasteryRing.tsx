import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Mastery } from '../../domain/lines/mastery';
import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

export const MASTERY_COLOURS: Record<Mastery, Colour> = {
  new: 'quiet',
  practising: 'coral',
  almost: 'gold',
  mastered: 'teal',
};

const ONE_THIRD = 'M10 10V1A9 9 0 0 1 17.8 14.5z';
const TWO_THIRDS = 'M10 10V1A9 9 0 1 1 2.2 14.5z';
const TICK = 'M6 10.4l2.8 3L14 6.8';

interface Props {
  mastery: Mastery;
  size?: number;
}

export function MasteryRing({ mastery, size = 13 }: Props): ReactElement {
  const palette = usePalette();
  const colour = palette[MASTERY_COLOURS[mastery]];
  const fill = mastery === 'mastered' ? colour : 'none';

  return (
    <Svg
      viewBox="0 0 20 20"
      width={size}
      height={size}
      style={{ minWidth: size }}
    >
      <Circle
        cx={10}
        cy={10}
        r={9}
        fill={fill}
        stroke={colour}
        strokeWidth={1.4}
      />
      {mastery === 'practising' && <Path d={ONE_THIRD} fill={colour} />}
      {mastery === 'almost' && <Path d={TWO_THIRDS} fill={colour} />}
      {mastery === 'mastered' && (
        <Path
          d={TICK}
          fill="none"
          stroke={palette.onAccent}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
