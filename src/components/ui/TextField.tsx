import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPE, type TypeStyle } from '../../theme/fonts';
import { TOUCH_TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

interface Props extends TextInputProps {
  label: string;
  type?: TypeStyle;
}

export function TextField({
  label,
  type = 'body',
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.gold}
      style={[TYPE[type], styles.field, { color: palette.text }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TOUCH_TARGET, padding: 0 },
});
