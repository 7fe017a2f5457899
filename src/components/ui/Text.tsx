import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { TYPE, type TypeStyle } from '../../theme/fonts';
import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

/** These wrap and scroll, so they follow the system's text size further than controls can. */
const FOR_READING: TypeStyle[] = ['body', 'small', 'line', 'lineCurrent'];

/** These have no Chinese, Japanese or Korean, and the system's fallback would not be bold. */
const BOLD_FACES: TypeStyle[] = ['title', 'heading', 'subheading', 'label'];
const CJK = /[\u3040-\u9fff\uac00-\ud7af]/;

interface Props extends TextProps {
  type?: TypeStyle;
  colour?: Colour;
  isCentred?: boolean;
}

export function Text({
  type = 'body',
  colour = 'text',
  isCentred = false,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[colour];
  const isBoldCjk =
    BOLD_FACES.includes(type) && CJK.test(String(rest.children));

  return (
    <NativeText
      maxFontSizeMultiplier={FOR_READING.includes(type) ? 2 : 1.3}
      style={[
        TYPE[type],
        isBoldCjk && styles.systemBold,
        { color },
        isCentred && styles.centred,
        style,
        rest.adjustsFontSizeToFit && styles.shrinkable,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  // iOS shrinks the font but not a fixed line height, and gives up at 4 pt if that never fits.
  shrinkable: { lineHeight: undefined },
  systemBold: { fontFamily: 'System', fontWeight: '700' },
});
