import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

interface Props extends ViewProps {
  /** How far below its place it starts. */
  fromY?: number;
}

/** Fades and slides into place. With Reduce Motion on, Reanimated skips to the end. */
export function FadeIn({ fromY = 0, style, ...rest }: Props): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * fromY }],
  }));

  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  return <Animated.View style={[style, animatedStyle]} {...rest} />;
}
