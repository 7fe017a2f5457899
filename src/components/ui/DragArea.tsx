import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useSize } from '../../hooks/useSize';
import { clamp } from '../../utils/clamp';

const DRAG_THRESHOLD = 4;

/** Where a finger came down and where it is, each from 0 to 1 across the area. */
export interface Drag {
  from: number;
  to: number;
}

interface Props extends ViewProps {
  testID: string;
  /** Null once the finger is gone. */
  onDrag(drag: Drag | null): void;
  onDrop(drag: Drag): void;
  onTap?(at: number): void;
}

export function DragArea({
  onDrag,
  onDrop,
  onTap,
  ...view
}: Props): ReactElement {
  const [{ width }, onLayout] = useSize();
  // A pan's own translation counts only from where it was recognised.
  const downX = useSharedValue(0);
  const shareOf = (x: number): number => clamp(x / width, 0, 1);
  const dragOf = (finger: { x: number }): Drag => ({
    from: shareOf(downX.get()),
    to: shareOf(finger.x),
  });

  const pan = Gesture.Pan()
    .withTestId(`${view.testID}-drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(finger => downX.set(finger.x))
    .onUpdate(finger => onDrag(dragOf(finger)))
    .onEnd((finger, isLifted) => isLifted && onDrop(dragOf(finger)))
    .onFinalize(() => onDrag(null));
  const tap = Gesture.Tap()
    .withTestId(`${view.testID}-tap`)
    .runOnJS(true)
    .onEnd((finger, isLifted) => isLifted && onTap?.(shareOf(finger.x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} onLayout={onLayout} {...view} />
    </GestureDetector>
  );
}
