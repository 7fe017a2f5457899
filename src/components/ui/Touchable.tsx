import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '../../hooks/services';

export interface TouchableProps {
  /** What a screen reader calls it. */
  label: string;
  role?: 'button' | 'radio' | 'switch';
  /** Checked, for a radio or a switch; selected, for a button. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  onLongPress?(): void;
  onPressIn?(): void;
  onPressOut?(): void;
}

interface Props extends TouchableProps {
  style?: StyleProp<ViewStyle>;
  /** A function draws its own pressed state. Anything else dims. */
  children: PressableProps['children'];
}

/** Everything that can be tapped is one of these. */
export function Touchable({
  label,
  role = 'button',
  isOn,
  isDisabled = false,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const device = useDevice();
  const dims = typeof rest.children !== 'function';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === 'button' ? isOn : undefined}
      aria-checked={role === 'button' ? undefined : isOn}
      disabled={isDisabled}
      onPress={() => {
        device.hapticTick();
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && dims && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
