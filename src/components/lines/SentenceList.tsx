import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type LineFilter, matcherOf } from '../../domain/lines/filter';
import { hasEnglish, type Line } from '../../domain/lines/lines';
import { lastStartedIndex } from '../../domain/lines/timeline';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectFilm,
  selectLines,
  selectLinesById,
  selectMasteries,
} from '../../stores/openFilm/selectors';
import { prepareSound } from '../../stores/sounds';
import { EmptyState } from '../common/EmptyState';
import { LIST_DEFAULTS } from '../common/lists';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { LineRow } from './LineRow';

interface Props {
  filter: LineFilter;
  onShadow(line: Line): void;
  onOpenNotes(line: Line): void;
}

/** Opens at the last line practised. A search starts from the top. */
export const SentenceList = memo(function SentenceList({
  filter,
  onShadow,
  onOpenNotes,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const list = useRef<FlashListRef<Line>>(null);
  const lines = useAppSelector(selectLines);
  const masteries = useAppSelector(selectMasteries);
  const lastLine = useAppSelector(state =>
    selectLinesById(state).get(selectFilm(state).lastLineId ?? ''),
  );
  const shown = useMemo(
    () => lines.filter(matcherOf(filter, masteries)),
    [lines, filter, masteries],
  );
  // By time, since the line itself may have just left the filter.
  const placeMs = filter.query === '' ? (lastLine?.startMs ?? 0) : 0;
  const topIndex = Math.max(0, lastStartedIndex(shown, placeMs) - 1);
  const lastIndex = lastLine ? shown.indexOf(lastLine) : -1;

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (!list.current || lastIndex < 0 || isInView(list.current, lastIndex))
          return;
        void list.current.scrollToIndex({ index: topIndex });
      }),
    [navigation, lastIndex, topIndex],
  );

  useEffect(() => {
    if (filter.query !== '') list.current?.scrollToTop();
  }, [filter.query]);

  if (shown.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('lines.noMatchTitle')}
        body={t('lines.noMatchBody')}
      />
    );
  }

  return (
    <Card isFlush style={layout.fill}>
      <FlashList
        // Scrolling far after a change of filter would go by the old rows' heights.
        key={`${filter.mastery} ${filter.query === ''}`}
        {...LIST_DEFAULTS}
        ref={list}
        data={shown}
        initialScrollIndex={topIndex}
        ItemSeparatorComponent={Divider}
        onLoad={() => void dispatch(prepareSound())}
        renderItem={({ item: line }) => (
          <LineRow
            line={line}
            isCurrent={line === lastLine}
            onPress={hasEnglish(line) ? onShadow : undefined}
            onOpenNotes={onOpenNotes}
          />
        )}
      />
    </Card>
  );
});

function isInView(list: FlashListRef<Line>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return startIndex <= index && index <= endIndex;
}
