import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Line } from '../../domain/lines/lines';
import { useAppSelector } from '../../hooks/store';
import { useSize } from '../../hooks/useSize';
import { selectLines } from '../../stores/openFilm/selectors';
import {
  selectCurrentLineIndex,
  selectPlayback,
} from '../../stores/playback/selectors';
import { isInView, LIST_DEFAULTS } from '../common/lists';
import { Chip } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { LoopableRow } from './LoopableRow';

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
  // Starting, moving or ending a loop brings the list back to the current line.
  const watched = useAppSelector(
    state => selectPlayback(state).loop?.line.id ?? 'lap',
  );
  const [scrolledFrom, setScrolledFrom] = useState<string | null>(null);
  const isFollowing = scrolledFrom !== watched;
  if (isFollowing && scrolledFrom !== null) setScrolledFrom(null);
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
    if (!isInView(list.current, index)) setScrolledFrom(watched);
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
        onScrollBeginDrag={() => setScrolledFrom(watched)}
        onScroll={noticeScroll}
      />
      {!isFollowing && (
        <View style={styles.resumeButton}>
          <Chip
            isGold
            icon="locate"
            label={t('player.toCurrentLine')}
            onPress={() => setScrolledFrom(null)}
          />
        </View>
      )}
    </View>
  );
}

const renderRow: ListRenderItem<Line> = ({ item, index }) => (
  <LoopableRow line={item} index={index} />
);

const styles = StyleSheet.create({
  resumeButton: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
