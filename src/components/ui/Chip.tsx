import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Colour, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  /** What is written on it, where that is shorter than the label. Empty for an icon alone. */
  text?: string;
  icon?: IconName;
  badge?: ReactNode;
  colour?: Colour;
  isGold?: boolean;
  /** Filled with gold, as the main action among chips. */
  isPrimary?: boolean;
}

export function Chip({
  text,
  icon,
  badge,
  colour = 'quiet',
  isGold,
  isPrimary = false,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const isLit = isGold ?? touch.isOn;
  const outlinedInk = isLit ? 'goldText' : colour;
  const ink = isPrimary ? 'onGold' : outlinedInk;

  return (
    <Touchable {...touch} style={styles.target}>
      <View
        style={[styles.pill, isLit && styles.lit, isPrimary && styles.primary]}
      >
        {icon && <Icon name={icon} size={15} colour={ink} />}
        {badge}
        {text !== '' && (
          <Text type="control" colour={ink} style={styles.text}>
            {text ?? touch.label}
          </Text>
        )}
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
  primary: { borderColor: palette.gold, backgroundColor: palette.gold },
  text: { flexShrink: 1 },
}));
