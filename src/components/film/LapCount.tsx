import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LAP_GOAL } from '../../domain/laps/session';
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
