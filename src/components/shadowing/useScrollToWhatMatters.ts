import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useAppSelector } from '../../hooks/store';

/** Where both do not fit, shows the words while recording and the meters after it. */
export function useScrollToWhatMatters(): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  const lineId = useAppSelector(state => state.shadowing.lineId);
  const audio = useAppSelector(state => state.shadowing.audio);

  useEffect(
    () => scroll.current?.scrollTo({ y: 0, animated: false }),
    [lineId],
  );

  useEffect(() => {
    if (audio === 'recording')
      scroll.current?.scrollTo({ y: 0, animated: false });
    if (audio === 'closingMic')
      scroll.current?.scrollToEnd({ animated: false });
  }, [audio]);

  return scroll;
}
