import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

const EDGE = 4;
const SINK = 3;

export type Tone = 'gold' | 'card' | 'violet' | 'record';

export const COLOUR_ON_TONE = {
  gold: 'onGold',
  card: 'text',
  violet: 'onAccent',
  record: 'onRecord',
} as const;

interface Props extends TouchableProps {
  tone: Tone;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  faceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A face over a darker edge. The face sinks under the finger. */
export function RaisedButton({
  tone,
  radius: borderRadius = RADIUS.card,
  style,
  faceStyle,
  children,
  ...touch
}: Props): ReactElement {
  const palette = usePalette();
  const edge = { borderRadius, backgroundColor: palette[`${tone}Edge`] };
  const face = {
    borderRadius,
    backgroundColor: palette[tone],
    borderColor: palette[tone === 'card' ? 'hairline' : tone],
  };

  return (
    <Touchable {...touch} style={[styles.slot, style]}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, edge]} />
          <View style={[styles.face, face, faceStyle, pressed && styles.sunk]}>
            {children}
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: EDGE },
  edge: { position: 'absolute', top: EDGE, right: 0, bottom: 0, left: 0 },
  face: { borderWidth: 1 },
  sunk: { transform: [{ translateY: SINK }] },
});
