import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';
import { Text } from './Text';

const REPEAT_MS = 100;
const SLOW_REPEATS = 10;
const FAST_STEPS = 5;

interface Props {
  label: string;
  /** What a screen reader calls it, where the label leans on its surroundings. */
  name?: string;
  value: string;
  /** A held button repeats, and soon takes several steps at a time. */
  onStep(steps: number): void;
}

/** Moves something earlier or later. */
export function Stepper({
  label,
  name = label,
  value,
  onStep,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [heldDirection, setHeldDirection] = useState(0);
  const step = useEffectEvent(onStep);

  useEffect(() => {
    if (heldDirection === 0) return;
    let repeats = 0;
    const timer = setInterval(() => {
      repeats += 1;
      step(heldDirection * (repeats > SLOW_REPEATS ? FAST_STEPS : 1));
    }, REPEAT_MS);
    return () => clearInterval(timer);
  }, [heldDirection]);

  const button = (direction: 1 | -1): ReactElement => (
    <IconButton
      icon={direction === 1 ? 'add' : 'remove'}
      label={t(direction === 1 ? 'common.later' : 'common.earlier', { name })}
      onPress={() => onStep(direction)}
      onLongPress={() => setHeldDirection(direction)}
      onPressOut={() => setHeldDirection(0)}
    />
  );

  return (
    <Row gap={4}>
      <Text type="control" style={layout.fill}>
        {label}
      </Text>
      {button(-1)}
      <Text
        type="figureLarge"
        isCentred
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      {button(1)}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 76 } });
