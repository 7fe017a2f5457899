import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, type Colour } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';

interface Props extends ViewProps {
  outline?: Colour;
  /** For rows that run from edge to edge. */
  isFlush?: boolean;
}

export function Card({
  outline = 'hairline',
  isFlush = false,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const borderColor = usePalette()[outline];
  const inside = isFlush ? styles.flush : styles.padded;

  return (
    <View style={[styles.card, inside, { borderColor }, style]} {...rest} />
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: palette.card,
  },
  padded: { padding: 14, gap: 4 },
  flush: { overflow: 'hidden' },
}));
