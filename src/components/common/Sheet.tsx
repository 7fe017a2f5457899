import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';

import { usePageInsets } from '../../hooks/usePageInsets';
import { COLUMN_WIDTH, PAGE_MARGIN, RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { FadeIn } from '../ui/FadeIn';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';

interface Props {
  title: string;
  action?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  title,
  action,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { paddingBottom } = usePageInsets();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Overlay onClose={onClose}>
      <FadeIn
        fromY={48}
        role="dialog"
        aria-modal
        style={[styles.sheet, { paddingBottom }]}
      >
        <GestureDetector gesture={swipeDown}>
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
      </FadeIn>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    alignSelf: 'center',
    marginTop: 'auto',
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
