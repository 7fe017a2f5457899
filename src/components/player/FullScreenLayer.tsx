import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useSize } from '../../hooks/useSize';
import { selectPlayback } from '../../stores/playback/selectors';
import { DARK, PAGE_MARGIN } from '../../theme/tokens';
import { ChipRow } from '../ui/ChipRow';
import { Fading } from '../ui/Fading';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { LapCaptions } from './LapCaptions';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotices } from './PlayerNotices';
import { PlayerOptions } from './PlayerOptions';
import { ScrubBar } from './ScrubBar';
import { PlayButtons } from './PlayButtons';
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
  const isPlaying = useAppSelector(state => selectPlayback(state).isPlaying);
  const [isCalledUp, setIsCalledUp] = useState(true);
  const [isTouched, setIsTouched] = useState(false);
  const [controls, onControlsLayout] = useSize();
  const showsControls = isCalledUp || !isPlaying;

  useEffect(() => {
    if (!isCalledUp || !isPlaying || isTouched) return;
    const timer = setTimeout(() => setIsCalledUp(false), FADE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isCalledUp, isPlaying, isTouched]);

  return (
    <View
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
      style={[layout.cover, insets]}
    >
      <Fading isShown={showsControls} style={[layout.cover, styles.scrim]} />
      <Pressable
        role="button"
        aria-label={t(
          isCalledUp ? 'player.hideControls' : 'player.showControls',
        )}
        onPress={() => setIsCalledUp(!isCalledUp)}
        style={layout.cover}
      />
      <View style={[layout.seeThrough, styles.page]}>
        <Fading isShown={showsControls}>
          <PlayerHeader fullScreen={fullScreen} />
        </Fading>
        <View style={styles.notices}>
          <PlayerNotices />
        </View>
        <View
          style={[
            layout.fill,
            layout.seeThrough,
            showsControls && { marginBottom: controls.height },
          ]}
        >
          <LapCaptions size={showsControls && !isTablet ? 'small' : 'large'} />
        </View>
        <Fading
          isShown={showsControls}
          onLayout={onControlsLayout}
          style={styles.controls}
        >
          <ScrubBar />
          <Row isSpread>
            <PlayButtons />
            <ChipRow>
              <PlayerOptions />
            </ChipRow>
          </Row>
        </Fading>
      </View>
    </View>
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
