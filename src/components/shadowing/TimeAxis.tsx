import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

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
