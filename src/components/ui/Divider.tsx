import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../theme/useTheme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(palette => ({
  line: { height: 1, backgroundColor: palette.hairline },
}));
