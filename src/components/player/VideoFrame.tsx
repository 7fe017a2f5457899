import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DARK, RADIUS } from '../../theme/tokens';
import { AlwaysDark } from '../../theme/useTheme';

interface Props extends ViewProps {
  isRounded?: boolean;
}

/** The black box that holds a film's picture and whatever lies over it. */
export function VideoFrame({
  isRounded = false,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <AlwaysDark value>
      <View
        testID="picture-frame"
        style={[styles.frame, isRounded && styles.rounded, style]}
        {...rest}
      />
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: DARK.picture },
  rounded: { borderRadius: RADIUS.card },
});
