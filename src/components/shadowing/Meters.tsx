import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comparison, Step } from '../../domain/speech/compareSpeech';
import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const METERS = ['pace', 'rhythm', 'melody'] as const;
const STEPS = [1, 2, 3] as const;
const STEP_COLOURS: Record<Step, Colour> = { 1: 'coral', 2: 'gold', 3: 'teal' };

export function Meters({
  comparison,
}: {
  comparison: Comparison;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.meters}>
      <Row gap={12} style={styles.row}>
        {METERS.map(meter => (
          <Meter
            key={meter}
            name={t(`shadowing.meters.${meter}`)}
            step={comparison[meter]}
          />
        ))}
      </Row>
      <Text type="quote">{t(`shadowing.hints.${comparison.hint}`)}</Text>
    </View>
  );
}

function Meter({
  name,
  step,
}: {
  name: string;
  step: Step | null;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const reading = step
    ? t('shadowing.meters.step', { step })
    : t('shadowing.meters.unknown');

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${reading}`}
      style={styles.meter}
    >
      <Text type="label" colour="quiet">
        {name}
      </Text>
      <Row gap={3}>
        {STEPS.map(at => {
          const colour = step && at <= step ? STEP_COLOURS[step] : 'hairline';
          return (
            <View
              key={at}
              style={[styles.step, { backgroundColor: palette[colour] }]}
            />
          );
        })}
      </Row>
      {!step && (
        <Text type="small" colour="quiet">
          {reading}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meters: { gap: 7 },
  row: { alignItems: 'flex-start' },
  meter: { flex: 1, gap: 3 },
  step: { flex: 1, height: 6, borderRadius: 3 },
});
