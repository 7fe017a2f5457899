import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET, type Colour } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  /** What is written on it, where that is shorter than the label. */
  text?: string;
  icon?: IconName;
  badge?: ReactNode;
  colour?: Colour;
  isGold?: boolean;
}

export function Chip({
  text,
  icon,
  badge,
  colour = 'quiet',
  isGold,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const isLit = isGold ?? touch.isOn;
  const ink = isLit ? 'goldText' : colour;

  return (
    <Touchable {...touch} style={styles.target}>
      <View style={[styles.pill, isLit && styles.lit]}>
        {icon && <Icon name={icon} size={15} colour={ink} />}
        {badge}
        <Text type="control" colour={ink} style={styles.text}>
          {text ?? touch.label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.chip,
    backgroundColor: palette.chip,
  },
  lit: { borderColor: palette.gold, backgroundColor: palette.goldTint },
  text: { flexShrink: 1 },
}));
