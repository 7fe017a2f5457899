import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Line } from '../../domain/lines/lines';
import { useScreenShape } from '../../hooks/useScreenShape';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** How many letters fit in two rows of the large type. */
const LARGE_TYPE_HOLDS = { betweenButtons: 40, fullWidth: 60 };

/** A tap hides the words, for practising by ear. They keep their room, so nothing jumps. */
export function LineText({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenShape();
  const room = LARGE_TYPE_HOLDS[isShort ? 'betweenButtons' : 'fullWidth'];
  const [isHidden, setIsHidden] = useState(false);

  return (
    <Touch
      label={
        isHidden
          ? t('shadowing.showText')
          : `${line.english} ${line.native} ${t('shadowing.hideText')}`
      }
      onPress={() => setIsHidden(!isHidden)}
      style={styles.target}
    >
      <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
        <Text
          type={line.english.length > room ? 'lineCurrent' : 'lineLarge'}
          isCentred
        >
          {line.english}
        </Text>
        {line.native !== '' && (
          <Text type="small" colour="quiet" isCentred>
            {line.native}
          </Text>
        )}
      </View>
      {isHidden && (
        <Row style={[layout.cover, layout.centre]}>
          <Icon name="eye-off-outline" colour="quiet" />
          <Text type="quote" colour="quiet" style={layout.shrink}>
            {t('shadowing.showText')}
          </Text>
        </Row>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  hidden: { opacity: 0 },
});
