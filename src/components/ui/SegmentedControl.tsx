import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** What is written on it, where that is shorter than the label. */
  text?: string;
  badge?: ReactNode;
  isDisabled?: boolean;
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  chosen: Value;
  onChoose(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ value, text, badge, ...touch }) => (
        <Touchable
          {...touch}
          key={value}
          role="radio"
          isOn={value === chosen}
          onPress={() => value !== chosen && onChoose(value)}
          style={styles.target}
        >
          <View style={[styles.segment, value === chosen && styles.chosen]}>
            {badge}
            <Text
              type="control"
              colour={value === chosen ? 'text' : 'quiet'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layout.shrink}
            >
              {text ?? touch.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: RADIUS.card,
    backgroundColor: palette.chip,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET + 2,
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card - 3,
  },
  chosen: { backgroundColor: palette.thumb, boxShadow: '0 1px 3px #00000033' },
}));
