import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { lengthOf, type Span } from '../../domain/span';
import { MARGIN_MS } from '../../domain/takes/waveform';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const TICK_STEPS_MS = [500, 1000, 2000, 5000, 10_000];
const MAX_TICK_STEP_MS = 20_000;
const MAX_TICK_STEPS = 7;

/** The room that a voice is drawn in. */
export interface Canvas {
  width: number;
  height: number;
  /** How much of the voice's own time the width holds. */
  axisMs: number;
}

/** Round times from 0 to just past the longest voice. The last is the axis's length. */
export function axisTicksMs(longestMs: number): number[] {
  const neededMs = longestMs + 2 * MARGIN_MS;
  const stepMs =
    TICK_STEPS_MS.find(step => step * MAX_TICK_STEPS >= neededMs) ??
    MAX_TICK_STEP_MS;
  const length = Math.ceil(neededMs / stepMs) + 1;
  return Array.from({ length }, (_, index) => index * stepMs);
}

/** Lays a box over a span, on an axis whose left edge is at `originMs`. */
export function placeOnAxis(
  span: Span,
  originMs: number,
  axisMs: number,
): ViewStyle {
  return {
    position: 'absolute',
    left: `${((span.startMs - originMs) / axisMs) * 100}%`,
    width: `${(lengthOf(span) / axisMs) * 100}%`,
    height: '100%',
  };
}

export function TimeAxis({ ticksMs }: { ticksMs: number[] }): ReactElement {
  const { t } = useTranslation();
  // The axis's far end has no room for a label.
  const labels = ticksMs
    .slice(0, -1)
    .map((ms, index, labelled) =>
      index === labelled.length - 1
        ? t('common.seconds', { seconds: ms / 1000 })
        : t('common.number', { amount: ms / 1000 }),
    );

  return (
    <Row gap={0} aria-hidden>
      {labels.map((label, index) => (
        <Text
          key={label}
          type="figure"
          colour="quiet"
          maxFontSizeMultiplier={1}
          style={index === 0 ? styles.halfStep : styles.step}
        >
          {label}
        </Text>
      ))}
      <View style={styles.halfStep} />
    </Row>
  );
}

// Half a step at either end centres the other labels on their ticks.
const styles = StyleSheet.create({
  halfStep: { flex: 1 },
  step: { flex: 2, textAlign: 'center' },
});
