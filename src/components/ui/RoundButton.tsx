import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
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
      faceStyle={[layout.centre, { width: size, height: size }]}
    >
      <Icon
        name={icon}
        size={size * 0.42}
        colour={COLOUR_ON_TONE[raised.tone]}
      />
    </RaisedButton>
  );
}
