import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Line } from '../../domain/lines/lines';
import { useDependencies } from '../../hooks/services';
import { useScreenShape } from '../../hooks/useScreenShape';
import { VideoFrame } from '../player/VideoFrame';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { LineText } from './LineText';

const PICTURE_SHARE = { phone: 0.147, tablet: 0.2 };

interface Props {
  line: Line;
  previous: Line | undefined;
  next: Line | undefined;
  onGo(line: Line): void;
}

/** The line between Previous and Next, under its picture where there is height for one. */
export function LineStage({ line, previous, next, onGo }: Props): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useDependencies().practicePlayer;
  const { isShort, isTablet, isLandscape } = useScreenShape();
  const share = PICTURE_SHARE[isTablet && !isLandscape ? 'tablet' : 'phone'];
  const height = useWindowDimensions().height * share;

  return (
    <View style={styles.stage}>
      <Row isSpread style={isShort && styles.fromTop}>
        <IconButton
          icon="play-skip-back"
          label={t('lines.previous')}
          isDisabled={!previous}
          onPress={() => previous && onGo(previous)}
        />
        <VideoFrame
          isRounded
          style={isShort ? styles.offscreen : [styles.picture, { height }]}
        >
          <VideoView />
        </VideoFrame>
        {isShort && (
          <View style={layout.fill}>
            <LineText line={line} />
          </View>
        )}
        <IconButton
          icon="play-skip-forward"
          label={t('lines.next')}
          isDisabled={!next}
          onPress={() => next && onGo(next)}
        />
      </Row>
      {!isShort && <LineText line={line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 10 },
  // So that the buttons stay under the thumb, however long the line.
  fromTop: { alignItems: 'flex-start' },
  picture: { flexShrink: 1, aspectRatio: 16 / 9 },
  // Out of sight but mounted, since the system only looks after players that have a view.
  offscreen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
