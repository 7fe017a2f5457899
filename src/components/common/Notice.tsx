import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Colour } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  colour: Colour;
  message: string;
  /** A running status, which screen readers must not read out at each change. */
  isStatus?: boolean;
  /** Chips, which drop below the message when there is no room beside it. */
  children?: ReactNode;
}

/** A message that stays for as long as it is true. */
export function Notice({
  icon,
  colour,
  message,
  isStatus = false,
  children,
}: Props): ReactElement {
  useAnnouncement(isStatus ? null : message);
  return (
    <Card isFlush outline={colour} style={styles.notice}>
      <Row gap={10} style={styles.message}>
        <Icon name={icon} colour={colour} />
        <Text type={isStatus ? 'control' : 'small'} style={layout.shrink}>
          {message}
        </Text>
      </Row>
      {children && <ChipRow>{children}</ChipRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingVertical: 3,
    paddingLeft: 12,
    paddingRight: 8,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
});
