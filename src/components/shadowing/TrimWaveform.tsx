import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  applyTrim,
  moveEdge,
  WIDEST_TRIM,
  type Trim,
} from '../../domain/lines/trim';
import { lengthOf, type Span } from '../../domain/span';
import { wholeClip } from '../../domain/takes/waveform';
import { useFormat } from '../../hooks/useFormat';
import { useSize } from '../../hooks/useSize';
import { themedStyles } from '../../theme/useTheme';
import { DragArea, type Drag } from '../ui/DragArea';
import { Spinner } from '../ui/Spinner';
import { placeOnAxis } from './axis';
import { useSound } from './useSound';
import { Bars } from './Waveform';

interface Props {
  line: Span;
  trim: Trim;
  durationMs: number;
  onChange(trim: Trim): void;
}

/** The line among its surroundings. A drag moves whichever edge it began nearer to. */
export function TrimWaveform({
  line,
  trim,
  durationMs,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [size, onLayout] = useSize();
  const [dragged, setDragged] = useState<Trim | null>(null);
  const wide = applyTrim(line, WIDEST_TRIM, durationMs);
  const kept = applyTrim(line, dragged ?? trim, durationMs);
  const axisMs = lengthOf(wide);
  const sound = useSound(wide);
  const waveform = useMemo(
    () =>
      typeof sound !== 'string' && wholeClip(sound.frameMs, sound.levels, []),
    [sound],
  );

  function trimOf({ from, to }: Drag): Trim {
    const { startMs, endMs } = applyTrim(line, trim, durationMs);
    const edge =
      wide.startMs + from * axisMs < (startMs + endMs) / 2
        ? 'startMs'
        : 'endMs';
    const toMs = trim[edge] + (to - from) * axisMs;
    return moveEdge(line, trim, { edge, toMs }, durationMs);
  }

  const place = (startMs: number, endMs: number) =>
    placeOnAxis({ startMs, endMs }, wide.startMs, axisMs);

  return (
    <DragArea
      testID="trim"
      accessible
      role="img"
      aria-label={t('shadowing.trim.waveform', {
        length: format.seconds(lengthOf(kept), 2),
      })}
      onDrag={drag => setDragged(drag && trimOf(drag))}
      onDrop={drag => onChange(trimOf(drag))}
      style={styles.area}
    >
      <View onLayout={onLayout} style={styles.bars}>
        {waveform && (
          <Bars waveform={waveform} colour="gold" axisMs={axisMs} {...size} />
        )}
      </View>
      <View style={[styles.dimmed, place(wide.startMs, kept.startMs)]} />
      <View style={[styles.dimmed, place(kept.endMs, wide.endMs)]} />
      <View style={place(kept.startMs, kept.endMs)}>
        <View style={styles.handles} />
      </View>
      {sound === 'loading' && <Spinner />}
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
