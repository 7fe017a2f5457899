import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDependencies } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useScreenShape } from '../../hooks/useScreenShape';
import {
  selectHasEnded,
  selectIsAudioOnly,
  selectPlayer,
} from '../../stores/playback/selectors';
import { PAGE_MARGIN } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { ChipStrip } from '../ui/ChipRow';
import { layout } from '../ui/layout';
import { LapCaptions } from './Captions';
import { EndCard } from './EndCard';
import { FullScreenLayer } from './FullScreenLayer';
import { ListeningView } from './ListeningView';
import { PlayButtons } from './PlayButtons';
import { PlayerHeader } from './PlayerHeader';
import { LinePanel, PlayerLines } from './PlayerLines';
import { LockScreenChoice, PlayerNotices } from './PlayerNotices';
import { PlayerOptions } from './PlayerOptions';
import { ScrubBar } from './ScrubBar';
import { useFullScreen } from './useFullScreen';
import { VideoFrame } from './VideoFrame';

/** Every shape of screen is this one tree, so the picture never remounts when the device turns. */
export function PlayerLayout(): ReactElement {
  const styles = useStyles();
  const insets = usePageInsets();
  const { VideoView } = useDependencies().lapPlayer;
  const { isTablet, isLandscape } = useScreenShape();
  const hasEnded = useAppSelector(selectHasEnded);
  const isPlaying = useAppSelector(state => selectPlayer(state).isPlaying);
  const isAudioOnly = useAppSelector(selectIsAudioOnly);
  const fullScreen = useFullScreen(!hasEnded && !isAudioOnly);
  const isFramed = !fullScreen.isOn && !hasEnded;
  const hasPanel = isFramed && isTablet;
  // Above a tablet's panel, the picture sets the height.
  const fills = !hasPanel || isLandscape || isAudioOnly;

  useKeepAwake(isPlaying && !isAudioOnly);

  return (
    <View style={[styles.screen, isFramed && insets]}>
      <View
        style={[
          layout.fill,
          hasPanel && styles.panes,
          hasPanel && isLandscape && styles.sideBySide,
        ]}
      >
        <View style={fills && styles.mainPane}>
          {isFramed && (
            <View style={!isTablet && styles.margins}>
              <PlayerHeader fullScreen={fullScreen} />
            </View>
          )}
          <VideoFrame
            isRounded={hasPanel}
            isHidden={isAudioOnly}
            style={
              isFramed
                ? [styles.picture, !isTablet && styles.phonePicture]
                : layout.fill
            }
          >
            <VideoView />
            {fullScreen.isOn && <FullScreenLayer fullScreen={fullScreen} />}
            {isFramed && !isAudioOnly && (
              <LapCaptions size={isTablet ? 'large' : 'small'} />
            )}
          </VideoFrame>
          {isFramed && (
            <View
              style={[
                styles.below,
                (!isTablet || isAudioOnly) && layout.fill,
                !isTablet && styles.margins,
              ]}
            >
              <PlayerNotices />
              {isTablet ? (
                isAudioOnly && <ListeningView />
              ) : (
                <PlayerLines
                  cover={isAudioOnly ? <ListeningView /> : undefined}
                />
              )}
              <View style={styles.controls}>
                <LockScreenChoice />
                <ScrubBar />
                <PlayButtons />
                <ChipStrip isCentred>
                  <PlayerOptions />
                </ChipStrip>
              </View>
            </View>
          )}
        </View>
        {hasPanel && <LinePanel />}
      </View>
      {hasEnded && <EndCard />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  panes: { gap: 20, paddingHorizontal: 22, paddingVertical: 10 },
  sideBySide: { flexDirection: 'row' },
  mainPane: { flex: 1.85 },
  margins: { paddingHorizontal: PAGE_MARGIN },
  picture: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: 16 / 9,
    flexShrink: 1,
  },
  phonePicture: { maxHeight: '32%' },
  below: { flexGrow: 1, gap: 8, paddingTop: 12 },
  controls: { gap: 7, marginTop: 'auto' },
}));
