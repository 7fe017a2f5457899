import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';
import { Text } from './Text';

const REPEAT_MS = 100;
const SLOW_STEPS = 10;
const FAST_STEPS = 5;

interface Props {
  label: string;
  /** What a screen reader calls it, where the label leans on its surroundings. */
  name?: string;
  /** What to show once so many more steps have been taken. */
  valueAfter(steps: number): string;
  /** A held button counts up, ever faster, and takes all its steps on release. */
  onStep(steps: number): void;
}

/** Moves something earlier or later. */
export function Stepper({
  label,
  name = label,
  valueAfter,
  onStep,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [heldDirection, setHeldDirection] = useState(0);
  const [heldSteps, setHeldSteps] = useState(0);
  const [steppedTo, setSteppedTo] = useState<string | null>(null);

  useAnnouncement(steppedTo);

  useEffect(() => {
    if (heldDirection === 0) return;
    const timer = setInterval(
      () =>
        setHeldSteps(steps => steps + (steps < SLOW_STEPS ? 1 : FAST_STEPS)),
      REPEAT_MS,
    );
    return () => clearInterval(timer);
  }, [heldDirection]);

  function step(steps: number): void {
    setSteppedTo(valueAfter(steps));
    onStep(steps);
  }

  function release(): void {
    if (heldDirection !== 0) step(heldDirection * Math.max(1, heldSteps));
    setHeldDirection(0);
    setHeldSteps(0);
  }

  const button = (direction: 1 | -1): ReactElement => (
    <IconButton
      icon={direction === 1 ? 'add' : 'remove'}
      label={t(direction === 1 ? 'common.later' : 'common.earlier', { name })}
      onPress={() => step(direction)}
      onLongPress={() => setHeldDirection(direction)}
      onPressOut={release}
    />
  );

  return (
    <Row gap={4}>
      <Text type="control" style={layout.fill}>
        {label}
      </Text>
      {button(-1)}
      <Text type="figureLarge" isCentred style={styles.value}>
        {valueAfter(heldDirection * heldSteps)}
      </Text>
      {button(1)}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 76 } });
