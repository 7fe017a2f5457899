import type { ReactElement } from 'react';

import { themedStyles } from '../../theme/useTheme';
import { clockTime } from '../../utils/clockTime';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  /** Undefined for a line that is no longer in the film. */
  startMs?: number;
}

export function LineQuote({ text, startMs }: Props): ReactElement {
  return (
    <Row style={useStyles().quote}>
      {startMs !== undefined && (
        <Text type="figure" colour="goldText">
          {clockTime(startMs)}
        </Text>
      )}
      <Text type="quote" numberOfLines={3} style={layout.fill}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  quote: { paddingLeft: 9, borderLeftWidth: 3, borderColor: palette.gold },
}));
