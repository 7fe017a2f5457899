import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useSize } from '../../hooks/useSize';
import { TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import type { Canvas } from './TimeAxis';

interface Props {
  heading: ReactNode;
  lengthMs?: number;
  /** Chips at the end of the heading. */
  actions?: ReactNode;
  axisMs: number;
  /** Shown in place of a drawing. */
  message?: string;
  children?(canvas: Canvas): ReactNode;
}

/** One voice's half of the card: its heading, and the room to draw it in. */
export function Lane({
  heading,
  lengthMs,
  actions,
  axisMs,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const [{ width, height }, onLayout] = useSize();

  return (
    <View style={styles.lane}>
      <Row gap={6} style={styles.heading}>
        {heading}
        {lengthMs !== undefined && (
          <Text type="label" colour="quiet">
            {format.seconds(lengthMs, 1)}
          </Text>
        )}
        {actions && (
          <Row gap={4} style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      <View onLayout={onLayout} style={styles.canvas}>
        {children?.({ width, height, axisMs })}
        {message !== undefined && (
          <View style={[layout.centre, styles.empty]}>
            <Text type="small" colour="quiet" isCentred>
              {message}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

/** A lane's heading as a full-size target that takes only a label's height from the card. */
export function HeadingButton(
  props: PropsWithChildren<TouchableProps>,
): ReactElement {
  const { children, ...touchable } = props;
  return (
    <Touchable {...touchable} style={useStyles().headingButton}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  lane: { flexGrow: 1, gap: 4 },
  heading: { zIndex: 1 },
  headingButton: {
    height: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginVertical: -14,
  },
  actions: {
    flexShrink: 1,
    marginLeft: 'auto',
    marginRight: -4,
    marginTop: -10,
    marginBottom: -5,
  },
  canvas: { flexGrow: 1, minHeight: 30, overflow: 'hidden' },
  empty: {
    flexGrow: 1,
    paddingHorizontal: 16,
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.hairline,
  },
}));
