import type { ReactElement, ReactNode } from 'react';

import type { Colour } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  text: string;
  colour?: Colour;
  children?: ReactNode;
}

/** A line of small print with an icon, and perhaps a chip at its end. */
export function InlineMessage({
  icon,
  text,
  colour = 'quiet',
  children,
}: Props): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={17} colour={colour} />
      <Text type="small" colour={colour} style={layout.fill}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

export function InlineWarning({ text }: { text: string }): ReactElement {
  return <InlineMessage icon="warning-outline" colour="error" text={text} />;
}
