import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the two ends. */
  isSpread?: boolean;
}

export function Row({
  gap = 8,
  isSpread = false,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      style={[styles.row, isSpread && styles.spread, { gap }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
