import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Line } from '../../domain/lines/lines';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSize } from '../../hooks/useSize';
import { selectLines } from '../../stores/openFilm/selectors';
import { loopLine } from '../../stores/playback/loop';
import { selectCurrentLineIndex } from '../../stores/playback/selectors';
import { RADIUS } from '../../theme/tokens';
import { LIST_DEFAULTS } from '../common/listDefaults';
import { LineRow } from '../lines/LineRow';
import { Chip } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';

const OWN_SCROLL_MS = 1000;
const NEAR_ROWS = 10;
const TWO_ROWS_HEIGHT = 160;

/** The film's lines, keeping the current one in view until the learner scrolls. */
export function FollowingList(): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Line>>(null);
  const ownScrollEndsAtMs = useRef(Infinity);
  const lines = useAppSelector(selectLines);
  const index = Math.max(0, useAppSelector(selectCurrentLineIndex));
  const [firstIndex] = useState(index);
  const [{ height }, onLayout] = useSize();
  const [isFollowing, setIsFollowing] = useState(true);
  const reducesMotion = useReducedMotion();

  useEffect(() => {
    if (!isFollowing || !list.current) return;
    const isNear =
      Math.abs(index - list.current.getFirstVisibleIndex()) < NEAR_ROWS;
    ownScrollEndsAtMs.current = performance.now() + OWN_SCROLL_MS;
    void list.current.scrollToIndex({
      index,
      animated: isNear && !reducesMotion,
      viewPosition: height < TWO_ROWS_HEIGHT ? 0 : 0.5,
    });
  }, [index, height, isFollowing, reducesMotion]);

  // A screen reader or a wheel scrolls with no drag.
  function noticeScroll(): void {
    if (!list.current || performance.now() < ownScrollEndsAtMs.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index < startIndex || index > endIndex) setIsFollowing(false);
  }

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
        onScrollBeginDrag={() => setIsFollowing(false)}
        onScroll={noticeScroll}
      />
      {!isFollowing && (
        <View style={styles.wayBack}>
          <Chip
            isGold
            icon="locate"
            label={t('player.toCurrentLine')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}

interface RowProps {
  item: Line;
  index: number;
}

const renderRow = ({ item, index }: RowProps): ReactElement => (
  <LoopableRow item={item} index={index} />
);

// Each row asks whether it is current, so a change of line redraws two rows.
function LoopableRow({ item: line, index }: RowProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(
    state => selectCurrentLineIndex(state) === index,
  );

  return (
    <View style={styles.rounded}>
      <LineRow
        line={line}
        isCurrent={isCurrent}
        onPress={() => dispatch(loopLine(line))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { overflow: 'hidden', borderRadius: RADIUS.card },
  wayBack: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
