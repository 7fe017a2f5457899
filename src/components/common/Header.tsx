import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  title?: string;
  action?: ReactNode;
}

export function Header({ title, action }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row isSpread style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {title !== undefined && (
        <Text
          type="action"
          role="heading"
          numberOfLines={1}
          style={layout.shrink}
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -2, marginBottom: 8 },
  action: { minWidth: TOUCH_TARGET },
});
