import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SubtitleMode } from '../../domain/laps/stages';
import { hasEnglish, type Line } from '../../domain/lines/lines';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSize } from '../../hooks/useSize';
import { selectLines } from '../../stores/openFilm/selectors';
import { loopLine } from '../../stores/playback/controls';
import {
  selectCurrentLineIndex,
  selectPlayer,
  selectSubtitleMode,
} from '../../stores/playback/selectors';
import { RADIUS } from '../../theme/tokens';
import { LIST_DEFAULTS } from '../common/lists';
import { LineRow } from '../lines/LineRow';
import { Chip } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';

const NEAR_ROWS = 10;
const TWO_ROWS_HEIGHT = 160;

/** The chosen language leads. With English alone, the translation is kept out of view. */
const ROW_SLOTS: Record<SubtitleMode, SubtitleSlot[]> = {
  none: ['english', 'native'],
  native: ['native', 'english'],
  english: ['english'],
  both: ['english', 'native'],
};

/** The film's lines, keeping the current one in view until the learner drags the list. */
export function FollowingList(): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Line>>(null);
  const lines = useAppSelector(selectLines);
  const index = Math.max(0, useAppSelector(selectCurrentLineIndex));
  const [firstIndex] = useState(index);
  const [isLoaded, setIsLoaded] = useState(false);
  const [{ height }, onLayout] = useSize();
  const reducesMotion = useReducedMotion();

  // Starting, moving or ending a loop brings the list back to the current line.
  const loopId = useAppSelector(
    state => selectPlayer(state).loop?.line.id ?? 'none',
  );
  const [draggedInLoop, setDraggedInLoop] = useState<string | null>(null);
  const isFollowing = draggedInLoop !== loopId;
  if (isFollowing && draggedInLoop !== null) setDraggedInLoop(null);

  useEffect(() => {
    if (!isFollowing || !isLoaded || !list.current) return;
    const isNear =
      Math.abs(index - list.current.getFirstVisibleIndex()) < NEAR_ROWS;
    void list.current.scrollToIndex({
      index,
      animated: isNear && !reducesMotion,
      viewPosition: height < TWO_ROWS_HEIGHT ? 0 : 0.5,
    });
  }, [index, height, isFollowing, isLoaded, reducesMotion]);

  return (
    <View onLayout={onLayout} style={layout.fill}>
      <FlashList
        {...LIST_DEFAULTS}
        testID="lines"
        ref={list}
        data={lines}
        initialScrollIndex={firstIndex}
        ItemSeparatorComponent={Divider}
        renderItem={renderRow}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setDraggedInLoop(loopId)}
      />
      {!isFollowing && (
        <View style={styles.resumeButton}>
          <Chip
            isGold
            icon="locate"
            label={t('player.toCurrentLine')}
            onPress={() => setDraggedInLoop(null)}
          />
        </View>
      )}
    </View>
  );
}

const renderRow: ListRenderItem<Line> = ({ item, index }) => (
  <LoopableRow line={item} index={index} />
);

/** Each row asks whether it is current, so a change of line redraws two rows. */
function LoopableRow({
  line,
  index,
}: {
  line: Line;
  index: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(
    state => selectCurrentLineIndex(state) === index,
  );
  const mode = useAppSelector(selectSubtitleMode);
  const hasNoText = mode === 'english' && !hasEnglish(line);

  return (
    <View style={styles.row}>
      <LineRow
        line={line}
        slots={ROW_SLOTS[hasNoText ? 'both' : mode]}
        isCurrent={isCurrent}
        onPress={() => dispatch(loopLine(line))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderRadius: RADIUS.card },
  resumeButton: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
