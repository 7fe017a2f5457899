import { memo, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { LAP_GOAL } from '../../domain/laps/session';
import { type Stage, STAGES } from '../../domain/laps/stages';
import type { LapSummary } from '../../stores/playback/selectors';
import { STAGE_COLOURS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { SQUARE_ROUNDING } from '../ui/StageSquare';
import {
  CORNER,
  gridLength,
  SQUARE,
  squareAt,
  squaresPath,
} from './gridGeometry';

const SQUARES = Array.from({ length: LAP_GOAL }, (_, index) => index);
const RIM = 0.8;
const LANDING_DELAY_MS = 250;
const LANDING_SPRING = { duration: 500, dampingRatio: 0.7 };

interface Props {
  laps: Stage[];
  /** While its session is active, the lap under way fills its square from the bottom. */
  current?: Pick<LapSummary, 'status' | 'stage' | 'percent'>;
  columns?: 10 | 20;
  landsLastLap?: boolean;
}

/** Fills the width that it is given. */
export const LapGrid = memo(function LapGrid({
  laps,
  current,
  columns = 10,
  landsLastLap = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, height] = [gridLength(columns), gridLength(LAP_GOAL / columns)];
  const landing = landsLastLap && laps.length <= LAP_GOAL && laps.at(-1);
  const settled = landing ? laps.slice(0, -1) : laps;

  return (
    <View
      accessible
      role="img"
      aria-label={t('film.grid', { count: laps.length })}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%">
        <Path
          d={squaresPath(SQUARES.slice(settled.length), columns)}
          fill={palette.chip}
        />
        {STAGES.filter(stage => settled.includes(stage)).map(stage => (
          <Path
            key={stage}
            d={squaresPath(
              SQUARES.filter(index => settled[index] === stage),
              columns,
            )}
            fill={palette[STAGE_COLOURS[stage]]}
          />
        ))}
        {current?.status === 'active' && laps.length < LAP_GOAL && (
          <OpenSquare
            {...squareAt(laps.length, columns)}
            percent={current.percent}
            colour={palette[STAGE_COLOURS[current.stage]]}
          />
        )}
      </Svg>
      {landing && (
        <LandingSquare
          {...squareAt(settled.length, columns)}
          gridSide={width}
          stage={landing}
        />
      )}
    </View>
  );
});

function OpenSquare(props: {
  x: number;
  y: number;
  percent: number;
  colour: string;
}): ReactElement {
  const side = SQUARE - RIM;
  const top = props.y + RIM / 2;
  const filled = (side * props.percent) / 100;
  const shape = { x: props.x + RIM / 2, width: side, rx: CORNER - RIM / 2 };

  return (
    <>
      <Rect
        {...shape}
        y={top}
        height={side}
        fill="none"
        stroke={props.colour}
        strokeWidth={RIM}
      />
      <Rect
        {...shape}
        rx={RIM}
        y={top + side - filled}
        height={filled}
        fill={props.colour}
      />
    </>
  );
}

/** The new lap's square, dropping into its place in a square grid. */
function LandingSquare(props: {
  x: number;
  y: number;
  gridSide: number;
  stage: Stage;
}): ReactElement {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [3, 1]) }],
  }));

  useEffect(() => {
    progress.set(withDelay(LANDING_DELAY_MS, withSpring(1, LANDING_SPRING)));
  }, [progress]);

  const percent = (length: number): `${number}%` =>
    `${(length / props.gridSide) * 100}%`;
  const square: ViewStyle = {
    position: 'absolute',
    left: percent(props.x),
    top: percent(props.y),
    width: percent(SQUARE),
    height: percent(SQUARE),
    borderRadius: `${SQUARE_ROUNDING * 100}%`,
    backgroundColor: palette[STAGE_COLOURS[props.stage]],
  };
  return <Animated.View style={[square, animatedStyle]} />;
}
