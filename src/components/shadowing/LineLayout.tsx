import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Passage } from '../../domain/lines/passages';
import { useDependencies } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useSize } from '../../hooks/useSize';
import { selectFilm } from '../../stores/openFilm/selectors';
import { selectSentence } from '../../stores/shadowing/selectors';
import { TOUCH_TARGET } from '../../theme/tokens';
import { sum } from '../../utils/statistics';
import { ScrollArea } from '../common/ScrollArea';
import { Dimmed, SpokenText } from '../lines/SpokenText';
import { VideoFrame } from '../player/VideoFrame';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The picture shrinks first, and then the waveforms. On a short screen, the picture goes instead. */
const CARD_HEIGHT = { min: 190, usual: 244 };
const PICTURE_HEIGHT = { min: 64, phone: 124, tablet: 240 };
const GAP = 8;
/** How many letters fit in two rows of the large type. */
const MAX_LARGE_TYPE_LENGTH = 60;

/** The film's picture and the line's words, over the waveforms. */
export function LineLayout({
  passage,
  children,
}: PropsWithChildren<{ passage: Passage }>): ReactElement {
  const { VideoView } = useDependencies().practicePlayer;
  const { isShort, isTablet } = useScreenShape();
  const aspectRatio =
    useAppSelector(state => selectFilm(state).aspectRatio) ?? 16 / 9;
  const [area, onAreaLayout] = useSize();
  const [text, onTextLayout] = useSize();

  const room = area.height - text.height - 2 * GAP;
  const minCardHeight = isShort ? CARD_HEIGHT.usual : CARD_HEIGHT.min;
  const height = Math.min(
    Math.max(room - CARD_HEIGHT.usual, PICTURE_HEIGHT.min),
    area.width / aspectRatio,
    isTablet ? PICTURE_HEIGHT.tablet : PICTURE_HEIGHT.phone,
  );

  return (
    <ScrollArea gap={GAP} onLayout={onAreaLayout}>
      <VideoFrame
        isRounded
        isHidden={room - minCardHeight < PICTURE_HEIGHT.min}
        style={[styles.picture, { height, aspectRatio }]}
      >
        <VideoView />
      </VideoFrame>
      <View onLayout={onTextLayout}>
        <PassageText passage={passage} />
      </View>
      {children}
    </ScrollArea>
  );
}

/** A tap hides the words, for practising by ear. They keep their room, so nothing jumps. */
function PassageText({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const sentence = useAppSelector(state =>
    selectSentence(state, passage.first.id),
  );
  const [isHidden, setIsHidden] = useState(false);
  const english = passage.lines.map(line => line.english).join(' ');
  // One native cue often translates several lines.
  const native = [...new Set(passage.lines.map(line => line.native))]
    .join(' ')
    .trim();
  const isLong =
    sum(sentence.lines.map(line => line.english.length)) >
    MAX_LARGE_TYPE_LENGTH;

  return (
    <Touchable
      label={
        isHidden
          ? t('shadowing.showText')
          : `${english} ${native} ${t('shadowing.hideText')}`
      }
      onPress={() => setIsHidden(!isHidden)}
      style={styles.text}
    >
      <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
        <Text type={isLong ? 'lineCurrent' : 'lineLarge'} isCentred>
          {sentence.lines.map((line, index) => (
            <Fragment key={line.id}>
              {index > 0 && ' '}
              {passage.lines.includes(line) ? (
                <SpokenText text={line.english} />
              ) : (
                <Dimmed>{line.english}</Dimmed>
              )}
            </Fragment>
          ))}
        </Text>
        {native !== '' && (
          <Text type="small" colour="quiet" isCentred>
            {native}
          </Text>
        )}
      </View>
      {isHidden && (
        <Row style={[layout.absoluteFill, layout.centre]}>
          <Icon name="eye-off-outline" colour="quiet" />
          <Text type="quote" colour="quiet" style={layout.shrink}>
            {t('shadowing.showText')}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  text: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  hidden: { opacity: 0 },
});
