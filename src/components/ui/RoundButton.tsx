import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { COLOUR_ON_TONE, RaisedButton, type Tone } from './RaisedButton';
import type { TouchableProps } from './Touchable';

export interface RoundButtonProps extends TouchableProps {
  tone: Tone;
  icon: IconName;
  size: number;
}

export function RoundButton({
  icon,
  size,
  ...raised
}: RoundButtonProps): ReactElement {
  return (
    <RaisedButton
      {...raised}
      radius={size / 2}
      faceStyle={[styles.face, { width: size, height: size }]}
    >
      <Icon
        name={icon}
        size={size * 0.42}
        colour={COLOUR_ON_TONE[raised.tone]}
      />
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
