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
import { Touchable } from '../ui/Touchable';

/** How many letters fit in two rows of the large type. */
const MAX_LARGE_TYPE_LENGTH = { betweenButtons: 40, fullWidth: 60 };

/** A tap hides the words, for practising by ear. They keep their room, so nothing jumps. */
export function LineText({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenShape();
  const room = MAX_LARGE_TYPE_LENGTH[isShort ? 'betweenButtons' : 'fullWidth'];
  const [isHidden, setIsHidden] = useState(false);

  return (
    <Touchable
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
        <Row style={[layout.absoluteFill, layout.centre]}>
          <Icon name="eye-off-outline" colour="quiet" />
          <Text type="quote" colour="quiet" style={layout.shrink}>
            {t('shadowing.showText')}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  hidden: { opacity: 0 },
});
