import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { COLOUR_ON_TONE, RaisedButton, type Tone } from './RaisedButton';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  tone?: Tone;
  icon?: IconName;
}

export function Button({ tone = 'gold', icon, ...touch }: Props): ReactElement {
  const colour = COLOUR_ON_TONE[tone];

  return (
    <RaisedButton {...touch} tone={tone} faceStyle={styles.face}>
      {icon && <Icon name={icon} colour={colour} />}
      <Text type="action" colour={colour} isCentred style={styles.label}>
        {touch.label}
      </Text>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
