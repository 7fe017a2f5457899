import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useDependencies } from '../../hooks/services';
import { themedStyles } from '../../theme/useTheme';
import { layout } from '../ui/layout';
import type { Canvas } from './TimeAxis';

interface Props {
  /** The time, in the film or in the take, at the canvas's left edge. */
  originMs: number;
  canvas: Canvas;
}

/** Follows the practice player's time updates, with no render. */
export function FilmCursor(props: Props): ReactElement {
  const { practicePlayer } = useDependencies();
  const timeMs = useSharedValue(0);

  useEffect(
    () => practicePlayer.onPosition(positionMs => timeMs.set(positionMs)),
    [practicePlayer, timeMs],
  );

  return <WaveformCursor timeMs={timeMs} {...props} />;
}

/** Runs once through a take. It carries meaning, so it moves under Reduce Motion too. */
export function TakeCursor({
  durationMs,
  canvas,
}: {
  durationMs: number;
  canvas: Canvas;
}): ReactElement {
  const timeMs = useSharedValue(0);

  useEffect(() => {
    timeMs.set(
      withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [timeMs, durationMs]);

  return <WaveformCursor timeMs={timeMs} originMs={0} canvas={canvas} />;
}

/** A line at the playing position. The bars after it are dimmed. */
function WaveformCursor({
  timeMs,
  originMs,
  canvas: { width, axisMs },
}: Props & { timeMs: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const share = Math.max(0, timeMs.get() - originMs) / axisMs;
    return { transform: [{ translateX: share * width }] };
  });

  return (
    <Animated.View
      testID="playhead"
      style={[layout.absoluteFill, styles.row, animatedStyle]}
    >
      <View style={styles.line} />
      <View style={styles.dimmed} />
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row' },
  line: { width: 2, borderRadius: 1, backgroundColor: palette.text },
  dimmed: { flex: 1, opacity: 0.55, backgroundColor: palette.card },
}));
