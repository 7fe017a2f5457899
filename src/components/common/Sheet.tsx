import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePageInsets } from '../../hooks/usePageInsets';
import { COLUMN_WIDTH, PAGE_MARGIN, RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { FadeIn } from '../ui/FadeIn';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { EXIT_MS, Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';

/** The sheet closes if the finger, going on as it was for a moment, would take it this far down. */
const DISMISS_DISTANCE = 100;
const MOMENTUM_SECONDS = 0.15;

interface Props {
  title: string;
  action?: ReactNode;
  /** It cannot be closed until its work is done. */
  isBusy?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  title,
  action,
  isBusy = false,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { paddingBottom } = usePageInsets();
  const dragY = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateY: dragY.get() }],
  }));

  const pan = Gesture.Pan()
    .enabled(!isBusy)
    .activeOffsetY(8)
    .onUpdate(finger => dragY.set(Math.max(0, finger.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY + velocityY * MOMENTUM_SECONDS > DISMISS_DISTANCE)
        scheduleOnRN(onClose);
      else dragY.set(withTiming(0));
    });

  return (
    <Overlay onClose={() => isBusy || onClose()}>
      <Animated.View
        exiting={SlideOutDown.duration(EXIT_MS)}
        style={styles.slot}
      >
        <FadeIn fromY={48} style={layout.shrink}>
          <Animated.View
            role="dialog"
            aria-modal
            style={[styles.sheet, { paddingBottom }, dragged]}
          >
            <GestureDetector gesture={pan}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row style={styles.heading}>
                  <Text
                    type="subheading"
                    role="heading"
                    numberOfLines={2}
                    style={layout.fill}
                  >
                    {title}
                  </Text>
                  {action}
                </Row>
              </View>
            </GestureDetector>
            <ScrollArea gap={0}>{children}</ScrollArea>
          </Animated.View>
        </FadeIn>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  slot: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    alignSelf: 'center',
    marginTop: 'auto',
  },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: PAGE_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: palette.hairline,
  },
  heading: { minHeight: 60, paddingVertical: 8 },
}));
