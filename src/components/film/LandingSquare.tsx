import { useEffect, type ReactElement } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Stage } from '../../domain/laps/stages';
import { STAGE_COLOURS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { GRID, SQUARE, squareAt, squaresPath } from './gridGeometry';

const WAIT_MS = 250;
const LANDING = { duration: 500, dampingRatio: 0.7 };

const ofGrid = (length: number): `${number}%` => `${(length / GRID) * 100}%`;

interface Props {
  index: number;
  stage: Stage;
}

/** The new lap's square, dropping into its place. */
export function LandingSquare({ index, stage }: Props): ReactElement {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [3, 1]) }],
  }));

  useEffect(() => {
    progress.set(withDelay(WAIT_MS, withSpring(1, LANDING)));
  }, [progress]);

  const { x, y } = squareAt(index);
  const place = {
    position: 'absolute',
    left: ofGrid(x),
    top: ofGrid(y),
    width: ofGrid(SQUARE),
    height: ofGrid(SQUARE),
  } as const;

  return (
    <Animated.View style={[place, animatedStyle]}>
      <Svg viewBox={`${x} ${y} ${SQUARE} ${SQUARE}`} width="100%" height="100%">
        <Path d={squaresPath([index])} fill={palette[STAGE_COLOURS[stage]]} />
      </Svg>
    </Animated.View>
  );
}
