import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { layout } from './layout';

interface Props extends ViewProps {
  isShown: boolean;
}

/** Stays mounted while it is hidden, but out of reach of fingers and screen readers. */
export function Fade({ isShown, style, ...rest }: Props): ReactElement {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0),
  }));

  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[style, fade, !isShown && layout.ignoreTouches]}
      {...rest}
    />
  );
}
