import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Interval } from '../../domain/laps/intervals';
import { ENDING_MARK } from '../../domain/laps/session';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { seekLap, skipSeconds } from '../../stores/playback/controls';
import { selectShownViewing } from '../../stores/playback/selectors';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';
import { clockTime } from '../../utils/clockTime';
import { DragArea } from '../ui/DragArea';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { CoverageMeter } from './CoverageMeter';

const THUMB = 18;
const TRACK_UNITS = 1000;

export function ScrubBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { session, playhead, durationMs } = useAppSelector(selectShownViewing);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const positionMs = draggedMs ?? playhead.positionMs;

  const seekTo = (share: number): void =>
    dispatch(seekLap(() => share * durationMs));

  return (
    <View>
      <DragArea
        testID="scrub-bar"
        accessible
        // On iOS, role="slider" would not let VoiceOver adjust it.
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuetext={`${clockTime(positionMs)} / ${clockTime(durationMs)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          dispatch(skipSeconds(actionName === 'increment' ? 1 : -1))
        }
        onDrag={drag => setDraggedMs(drag && drag.to * durationMs)}
        onDrop={drag => seekTo(drag.to)}
        onTap={seekTo}
        style={styles.area}
      >
        <View style={styles.track}>
          <Svg
            viewBox={`0 0 ${TRACK_UNITS} 1`}
            preserveAspectRatio="none"
            width="100%"
            height="100%"
          >
            <Path
              d={stretchesPath(session.coveredIntervals, durationMs)}
              fill={palette.gold}
            />
          </Svg>
        </View>
        <View style={styles.endingMark} />
        <View
          style={[
            styles.thumb,
            { left: `${(positionMs / durationMs) * 100}%` },
          ]}
        />
      </DragArea>
      <Row isSpread style={[layout.ignoreTouches, styles.labels]}>
        <Text type="figure" colour="quiet">
          {clockTime(positionMs)}
        </Text>
        <CoverageMeter draggedMs={draggedMs} />
        <Text type="figure" colour="quiet">
          {clockTime(durationMs)}
        </Text>
      </Row>
    </View>
  );
}

function stretchesPath(intervals: Interval[], durationMs: number): string {
  const xOf = (ms: number): string =>
    ((ms / durationMs) * TRACK_UNITS).toFixed(1);
  return intervals
    .map(([startMs, endMs]) => `M${xOf(startMs)} 1V0H${xOf(endMs)}V1z`)
    .join('');
}

const useStyles = themedStyles(palette => ({
  area: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: palette.hairline,
  },
  endingMark: {
    position: 'absolute',
    left: `${ENDING_MARK * 100}%`,
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: palette.quiet,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
  labels: { marginTop: -9 },
}));
