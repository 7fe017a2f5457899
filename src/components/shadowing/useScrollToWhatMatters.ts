import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useAppSelector } from '../../hooks/store';

interface ScrollProps {
  ref: RefObject<ScrollView | null>;
  onContentSizeChange(): void;
}

/** Where both do not fit, shows the words while recording and the meters after it. */
export function useScrollToWhatMatters(): ScrollProps {
  const ref = useRef<ScrollView>(null);
  const isAfterTake = useAppSelector(
    ({ shadowing }) =>
      shadowing.livePeaks.length > 0 && shadowing.audio !== 'recording',
  );

  function scroll(): void {
    if (isAfterTake) ref.current?.scrollToEnd({ animated: false });
    else ref.current?.scrollTo({ y: 0, animated: false });
  }

  useEffect(scroll, [isAfterTake]);

  return { ref, onContentSizeChange: scroll };
}
