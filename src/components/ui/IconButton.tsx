import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
}

export function IconButton({ icon, ...touch }: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable {...touch} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.chip,
  },
}));
