import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEnglish, type Line } from '../../domain/lines/lines';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { loopLine } from '../../stores/playback/loop';
import {
  selectCurrentLineIndex,
  selectPlayback,
} from '../../stores/playback/selectors';
import { RADIUS } from '../../theme/tokens';
import { LineRow } from '../lines/LineRow';

interface Props {
  line: Line;
  index: number;
}

/** Each row asks whether it is current, so a change of line redraws two rows. */
export function LoopableRow({ line, index }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(
    state => selectCurrentLineIndex(state) === index,
  );
  // A learner who has chosen English alone should not have the translation in view.
  const hidesNative = useAppSelector(
    state =>
      selectPlayback(state).subtitleMode === 'english' && hasEnglish(line),
  );

  return (
    <View style={styles.rounded}>
      <LineRow
        line={hidesNative ? { ...line, native: '' } : line}
        isCurrent={isCurrent}
        onPress={() => dispatch(loopLine(line))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { overflow: 'hidden', borderRadius: RADIUS.card },
});
