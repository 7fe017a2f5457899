import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Interval } from '../../domain/laps/intervals';
import { coveragePercent } from '../../domain/laps/progress';
import { ENDING_MARK, wouldVoid } from '../../domain/laps/session';
import { useAppDispatch, useViewingEachSecond } from '../../hooks/store';
import { seekTo } from '../../stores/playback/controls';
import { seekTenSeconds } from '../../stores/playback/lapPlayer';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';
import { clockTime } from '../../utils/clockTime';
import { type Drag, DragArea } from '../ui/DragArea';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const THUMB = 18;
const TRACK_UNITS = 1000;

const METER_COLOURS = {
  active: 'goldText',
  counted: 'tealText',
  void: 'coral',
  wouldVoid: 'coral',
} as const;

interface Props {
  onScrubbingChange?(isScrubbing: boolean): void;
}

export function ScrubBar({ onScrubbingChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { session, playhead, durationMs } = useViewingEachSecond();
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const positionMs = draggedMs ?? playhead.positionMs;

  const meter = wouldVoid(
    session,
    [playhead.positionMs, positionMs],
    durationMs,
  )
    ? 'wouldVoid'
    : session.status;
  const coveredPath = useMemo(
    () => intervalsPath(session.coveredIntervals, durationMs),
    [session.coveredIntervals, durationMs],
  );

  const seekToShare = (share: number): void =>
    dispatch(seekTo(share * durationMs));

  function handleDrag(drag: Drag | null): void {
    setDraggedMs(drag && drag.to * durationMs);
    onScrubbingChange?.(drag !== null);
  }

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
          dispatch(seekTenSeconds(actionName === 'increment' ? 1 : -1))
        }
        onDrag={handleDrag}
        onDrop={drag => seekToShare(drag.to)}
        onTap={seekToShare}
        style={styles.area}
      >
        <View style={styles.track}>
          <Svg
            viewBox={`0 0 ${TRACK_UNITS} 1`}
            preserveAspectRatio="none"
            width="100%"
            height="100%"
          >
            <Path d={coveredPath} fill={palette.gold} />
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
        <Text
          type="label"
          colour={METER_COLOURS[meter]}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layout.shrink}
        >
          {t(`player.meter.${meter}`, {
            percent: coveragePercent(session, durationMs),
          })}
        </Text>
        <Text type="figure" colour="quiet">
          {clockTime(durationMs)}
        </Text>
      </Row>
    </View>
  );
}

function intervalsPath(intervals: Interval[], durationMs: number): string {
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
