import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useAppSelector } from '../../hooks/store';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useSize } from '../../hooks/useSize';
import { selectPlayer } from '../../stores/playback/selectors';
import { DARK, PAGE_MARGIN } from '../../theme/tokens';
import { ChipRow } from '../ui/ChipRow';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { LapCaptions } from './Captions';
import { PlayButtons } from './PlayButtons';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotices } from './PlayerNotices';
import { PlayerOptions } from './PlayerOptions';
import { ScrubBar } from './ScrubBar';
import type { FullScreen } from './useFullScreen';

const FADE_AFTER_MS = 4000;

/** Controls over the picture, which fade while the film plays. Subtitles and notices stay. */
export function FullScreenLayer({
  fullScreen,
}: {
  fullScreen: FullScreen;
}): ReactElement {
  const { t } = useTranslation();
  const insets = usePageInsets();
  const { isTablet } = useScreenShape();
  const isPlaying = useAppSelector(state => selectPlayer(state).isPlaying);
  const [areControlsRequested, setAreControlsRequested] = useState(true);
  const [isTouched, setIsTouched] = useState(false);
  // Gesture Handler cancels the touch when a drag begins, though the finger is still down.
  const [isScrubbing, setIsScrubbing] = useState(false);
  const isInUse = isTouched || isScrubbing;
  const [controls, onControlsLayout] = useSize();
  const showsControls = areControlsRequested || !isPlaying;

  useEffect(() => {
    if (!areControlsRequested || !isPlaying || isInUse) return;
    const timer = setTimeout(
      () => setAreControlsRequested(false),
      FADE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [areControlsRequested, isPlaying, isInUse]);

  return (
    <View
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
      style={[layout.absoluteFill, insets]}
    >
      <Fade
        isShown={showsControls}
        style={[layout.absoluteFill, styles.scrim]}
      />
      <Pressable
        role="button"
        aria-label={t(
          areControlsRequested ? 'player.hideControls' : 'player.showControls',
        )}
        onPress={() => setAreControlsRequested(!areControlsRequested)}
        style={layout.absoluteFill}
      />
      <View style={[layout.passThrough, styles.page]}>
        <Fade isShown={showsControls}>
          <PlayerHeader fullScreen={fullScreen} />
        </Fade>
        <View style={styles.notices}>
          <PlayerNotices />
        </View>
        <View
          style={[
            layout.fill,
            layout.passThrough,
            showsControls && { marginBottom: controls.height },
          ]}
        >
          <LapCaptions size={showsControls && !isTablet ? 'small' : 'large'} />
        </View>
        <Fade
          isShown={showsControls}
          onLayout={onControlsLayout}
          style={styles.controls}
        >
          <ScrubBar onScrubbingChange={setIsScrubbing} />
          <Row isSpread>
            <PlayButtons />
            <ChipRow>
              <PlayerOptions />
            </ChipRow>
          </Row>
        </Fade>
      </View>
    </View>
  );
}

/** Stays mounted while it is hidden, but out of reach of fingers and screen readers. */
function Fade({
  isShown,
  style,
  ...rest
}: ViewProps & { isShown: boolean }): ReactElement {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0),
  }));
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[style, fade, !isShown && layout.ignoreTouches]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: DARK.scrim },
  page: { flex: 1, marginHorizontal: PAGE_MARGIN },
  // Over the title, between the header's two buttons.
  notices: {
    position: 'absolute',
    maxWidth: '80%',
    alignSelf: 'center',
    gap: 6,
  },
  controls: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
