import type { ReactElement } from 'react';

import { isSentence } from '../../domain/subtitles/spokenText';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { loopLineOnScreen } from '../../stores/playback/controls';
import { selectSubtitle } from '../../stores/playback/selectors';
import { Captions } from './Captions';

export function LapCaptions({
  size,
}: {
  size: 'small' | 'large';
}): ReactElement {
  const dispatch = useAppDispatch();
  const english = useAppSelector(state => selectSubtitle(state, 'english'));
  const native = useAppSelector(state => selectSubtitle(state, 'native'));
  const canLoop = isSentence(english || native || '');

  return (
    <Captions
      english={english}
      native={native}
      size={size}
      onPress={canLoop ? () => dispatch(loopLineOnScreen()) : undefined}
    />
  );
}
