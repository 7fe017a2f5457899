import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DARK, RADIUS } from '../../theme/tokens';
import { AlwaysDark } from '../../theme/useTheme';

interface Props extends ViewProps {
  isRounded?: boolean;
  /** It stays mounted, since the system's background rules reach only players that have a view. */
  isHidden?: boolean;
}

/** The black box that holds a film's picture and whatever lies over it. */
export function VideoFrame({
  isRounded = false,
  isHidden = false,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <AlwaysDark value>
      <View
        testID="picture-frame"
        style={[
          styles.frame,
          isRounded && styles.rounded,
          isHidden ? styles.hidden : style,
        ]}
        {...rest}
      />
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: DARK.picture },
  rounded: { borderRadius: RADIUS.card },
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
