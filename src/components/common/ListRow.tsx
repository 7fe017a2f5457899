import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface Props extends Omit<TouchableProps, 'onPress'> {
  icon?: IconName;
  detail?: string;
  endIcon?: IconName;
  isDestructive?: boolean;
  onPress?(): void;
}

/** A row of a sheet or of Settings. */
export function ListRow({
  label,
  icon,
  detail,
  endIcon,
  isDestructive = false,
  onPress,
  ...touch
}: Props): ReactElement {
  const name = detail ? `${label}, ${detail}` : label;
  const content = (
    <>
      {icon && (
        <Icon name={icon} colour={isDestructive ? 'error' : 'goldText'} />
      )}
      <Text
        type="bodyStrong"
        colour={isDestructive ? 'error' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text colour="quiet" style={styles.detail}>
        {detail}
      </Text>
      {endIcon && (
        <Icon
          name={endIcon}
          size={18}
          colour={touch.isOn ? 'goldText' : 'quiet'}
        />
      )}
    </>
  );

  return onPress ? (
    <Touchable {...touch} label={name} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={name} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1, textAlign: 'right' },
});
