import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasSpokenWords } from '../../domain/subtitles/spokenText';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { loopLineOnScreen } from '../../stores/playback/controls';
import { selectSubtitle } from '../../stores/playback/selectors';
import { type Colour, DARK, TOUCH_TARGET } from '../../theme/tokens';
import { SpokenText } from '../lines/SpokenText';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SIZES = {
  small: { fontSize: 15, lineHeight: 19 },
  large: { fontSize: 22, lineHeight: 27 },
};
const NATIVE_SCALE = 0.87;
const NATIVE_ROWS = 2;
const BOX_PADDING = 2;

/** The lap's subtitles. A tap loops their line. */
export function LapCaptions({ size }: Pick<Props, 'size'>): ReactElement {
  const dispatch = useAppDispatch();
  const english = useAppSelector(state => selectSubtitle(state, 'english'));
  const native = useAppSelector(state => selectSubtitle(state, 'native'));
  const canLoop = hasSpokenWords(english || native || '');

  return (
    <Captions
      english={english}
      native={native}
      size={size}
      onPress={canLoop ? () => dispatch(loopLineOnScreen()) : undefined}
    />
  );
}

interface Props {
  /** Null for a track that is off. One that is on keeps its place while it is silent. */
  english: string | null;
  native: string | null;
  size?: keyof typeof SIZES;
  onPress?(): void;
}

export function Captions({
  english,
  native,
  size = 'small',
  onPress,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!english && !native) return null;

  const scale = english === null ? 1 : NATIVE_SCALE;
  const nativeSize = {
    fontSize: SIZES[size].fontSize * scale,
    lineHeight: SIZES[size].lineHeight * scale,
  };
  const minHeight = NATIVE_ROWS * nativeSize.lineHeight + 2 * BOX_PADDING;
  const rows = (
    <>
      <Caption text={english} colour="text" size={SIZES[size]} />
      {native !== null && (
        <View style={english !== null && { minHeight }}>
          <Caption text={native} colour="gold" size={nativeSize} />
        </View>
      )}
    </>
  );

  return (
    <View style={[layout.absoluteFill, layout.passThrough, styles.area]}>
      {onPress ? (
        <Touchable
          label={t('player.loopThisLine')}
          onPress={onPress}
          style={styles.rows}
        >
          {rows}
        </Touchable>
      ) : (
        <View style={styles.rows}>{rows}</View>
      )}
    </View>
  );
}

interface CaptionProps {
  text: string | null;
  colour: Colour;
  size: (typeof SIZES)['small'];
}

function Caption({ text, colour, size }: CaptionProps): ReactElement | null {
  if (!text) return null;

  return (
    <Text
      type="bodyStrong"
      colour={colour}
      isCentred
      style={[styles.box, size]}
    >
      <SpokenText text={text} />
    </Text>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'flex-end', padding: 6 },
  rows: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 1,
  },
  box: {
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: BOX_PADDING,
    borderRadius: 5,
    backgroundColor: DARK.captionBox,
  },
});
