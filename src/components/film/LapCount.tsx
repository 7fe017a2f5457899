import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LAP_GOAL } from '../../domain/laps/session';
import type { TypeStyle } from '../../theme/fonts';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function LapCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Text type="label" colour="goldText">
      {t('film.lapsDone', { done: Math.min(count, LAP_GOAL) })}
      {overflowLabel(count)}
    </Text>
  );
}

/** The " +3" after a hundred laps. */
export function overflowLabel(count: number): string {
  return count > LAP_GOAL ? ` +${count - LAP_GOAL}` : '';
}

interface TitleProps {
  title: string;
  lapCount: number;
  type: TypeStyle;
}

/** The count drops under a title that leaves it no room. */
export function FilmTitle({ title, lapCount, type }: TitleProps): ReactElement {
  return (
    <Row isSpread gap={0} style={styles.title}>
      <Text type={type} role="heading" numberOfLines={2} style={layout.shrink}>
        {title}
      </Text>
      <LapCount count={lapCount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
