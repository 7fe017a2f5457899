import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useSize } from '../../hooks/useSize';
import { themedStyles } from '../../theme/useTheme';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import type { Canvas } from './axis';

interface Props {
  heading: ReactNode;
  lengthMs?: number;
  axisMs: number;
  /** Shown in place of a drawing. */
  message?: string;
  children?(canvas: Canvas): ReactNode;
}

/** One voice's half of the card: its heading, and the room to draw it in. */
export function Lane({
  heading,
  lengthMs,
  axisMs,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const [{ width, height }, onLayout] = useSize();

  return (
    <View style={styles.lane}>
      <Row isSpread style={styles.heading}>
        {heading}
        {lengthMs !== undefined && (
          <Text type="label" colour="quiet">
            {format.seconds(lengthMs, 1)}
          </Text>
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

const useStyles = themedStyles(palette => ({
  lane: { flexGrow: 1, gap: 4 },
  heading: { zIndex: 1 },
  canvas: { flexGrow: 1, minHeight: 52, overflow: 'hidden' },
  empty: {
    flexGrow: 1,
    paddingHorizontal: 16,
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.hairline,
  },
}));
