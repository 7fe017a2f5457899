import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { Edge } from '../../domain/lines/trim';
import { lengthOf, type Span } from '../../domain/span';
import { wholeClip } from '../../domain/takes/waveform';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useSize } from '../../hooks/useSize';
import { loadSound } from '../../stores/sounds';
import { themedStyles } from '../../theme/useTheme';
import { type Drag, DragArea } from '../ui/DragArea';
import { Spinner } from '../ui/Spinner';
import { placeOnAxis } from './TimeAxis';
import { useSound } from './useSound';
import { Bars } from './Waveform';

interface Props {
  /** The film that is drawn. */
  span: Span;
  loop: Span;
  /** Where an edge would land if it were moved so far. */
  edgeAfter(edge: Edge, byMs: number): number;
  onMove(edge: Edge, byMs: number): void;
}

/** The line among its surroundings. A drag moves whichever edge it began nearer to. */
export function TrimWaveform({
  span,
  loop,
  edgeAfter,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [size, onLayout] = useSize();
  const [drag, setDrag] = useState<Drag | null>(null);
  const sound = useSound(span);
  const waveform = useMemo(
    () =>
      sound.status === 'ready' &&
      wholeClip(sound.speech.frameMs, sound.speech.levels, []),
    [sound],
  );

  const { startMs, endMs } = span;
  useEffect(() => {
    void dispatch(loadSound({ startMs, endMs }, () => true));
  }, [dispatch, startMs, endMs]);

  const axisMs = lengthOf(span);
  const edgeOf = ({ from }: Drag): Edge =>
    startMs + from * axisMs < (loop.startMs + loop.endMs) / 2
      ? 'startMs'
      : 'endMs';
  const distanceOf = ({ from, to }: Drag): number => (to - from) * axisMs;
  const kept = drag
    ? { ...loop, [edgeOf(drag)]: edgeAfter(edgeOf(drag), distanceOf(drag)) }
    : loop;
  const place = (fromMs: number, toMs: number): ViewStyle =>
    placeOnAxis({ startMs: fromMs, endMs: toMs }, startMs, axisMs);

  return (
    <DragArea
      testID="trim"
      accessible
      role="img"
      aria-label={t('shadowing.trim.waveform', {
        length: format.seconds(lengthOf(kept), 2),
      })}
      onDrag={setDrag}
      onDrop={dropped => onMove(edgeOf(dropped), distanceOf(dropped))}
      style={styles.area}
    >
      <View onLayout={onLayout} style={styles.bars}>
        {waveform && (
          <Bars waveform={waveform} colour="gold" axisMs={axisMs} {...size} />
        )}
      </View>
      <View style={[styles.dimmed, place(startMs, kept.startMs)]} />
      <View style={[styles.dimmed, place(kept.endMs, endMs)]} />
      <View style={place(kept.startMs, kept.endMs)}>
        <View style={styles.handles} />
      </View>
      {sound.status === 'loading' && <Spinner />}
    </DragArea>
  );
}

const HANDLE = 8;

const useStyles = themedStyles(palette => ({
  area: { height: 108, marginHorizontal: HANDLE },
  bars: { flex: 1, marginVertical: 14 },
  dimmed: { opacity: 0.65, backgroundColor: palette.card },
  handles: {
    flex: 1,
    marginHorizontal: -HANDLE,
    borderRadius: HANDLE,
    borderWidth: 2,
    borderLeftWidth: HANDLE,
    borderRightWidth: HANDLE,
    borderColor: palette.text,
  },
}));
