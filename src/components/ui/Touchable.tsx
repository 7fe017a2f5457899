import {
  createContext,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '../../hooks/services';

/** A control that goes this soon after a press was removed by that press. */
const RECENT_PRESS_MS = 500;

/** Ignores taps for a moment, so that a double tap's second half cannot hit what has just appeared. */
export const BlockTapsContext = createContext(() => {});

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
  const blockTaps = useContext(BlockTapsContext);
  const pressedAtMs = useRef(-Infinity);
  const dims = typeof rest.children !== 'function';

  useLayoutEffect(() => {
    return () => {
      if (device.nowMs() - pressedAtMs.current < RECENT_PRESS_MS) blockTaps();
    };
  }, [device, blockTaps]);

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === 'button' ? isOn : undefined}
      aria-checked={role === 'button' ? undefined : isOn}
      disabled={isDisabled}
      // Android would fade each child by itself, and show a button's edge through its face.
      needsOffscreenAlphaCompositing={isDisabled}
      onPress={() => {
        pressedAtMs.current = device.nowMs();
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
