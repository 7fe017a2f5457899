import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '../common/ChoiceChip';

interface Props {
  speeds: number[];
  speed: number;
  onChoose(speed: number): void;
  isDisabled?: boolean;
}

export function SpeedChip({ speeds, speed, ...rest }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ChoiceChip
      title={t('player.speed')}
      text={t('player.times', { speed })}
      choices={speeds.map(value => ({
        value,
        label: t('player.times', { speed: value }),
      }))}
      chosen={speed}
      {...rest}
    />
  );
}
