import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function TimeAxis({ ticksMs }: { ticksMs: number[] }): ReactElement {
  const { t } = useTranslation();
  const seconds = ticksMs.map(ms => ms / 1000);

  return (
    <Row gap={0} aria-hidden>
      <Text
        type="figure"
        colour="quiet"
        maxFontSizeMultiplier={1}
        style={styles.first}
      >
        0
      </Text>
      {seconds.slice(1, -1).map(amount => (
        <Text
          key={amount}
          type="figure"
          colour="quiet"
          maxFontSizeMultiplier={1}
          style={styles.middle}
        >
          {t('common.number', { amount })}
        </Text>
      ))}
      <Row style={styles.end}>
        <Text
          type="figure"
          colour="quiet"
          maxFontSizeMultiplier={1}
          style={styles.last}
        >
          {t('common.seconds', { seconds: seconds.at(-1) })}
        </Text>
      </Row>
    </Row>
  );
}

// The end labels get half a step each, which centres the others on their ticks.
const styles = StyleSheet.create({
  first: { flex: 1 },
  middle: { flex: 2, textAlign: 'center' },
  end: { flex: 1 },
  last: { position: 'absolute', right: 0, width: 60, textAlign: 'right' },
});
