import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '../../domain/lines/lines';
import { lowest, MASTERIES, masteryOf } from '../../domain/lines/mastery';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { setMastery } from '../../stores/openFilm/lineWork';
import { selectMasteries } from '../../stores/openFilm/selectors';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MasteryRing } from './MasteryRing';

interface Props {
  /** They are set together, and show as the lowest of them. */
  lines: Line[];
  onChosen?(): void;
}

export function MasteryPicker({ lines, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const masteries = useAppSelector(selectMasteries);

  return (
    <SegmentedControl
      label={t('shadowing.mastery')}
      segments={MASTERIES.map(value => ({
        value,
        label: t(`lines.mastery.${value}`),
        badge: <MasteryRing mastery={value} />,
      }))}
      chosen={lowest(lines.map(({ id }) => masteryOf(masteries, id)))}
      onChoose={mastery => {
        void dispatch(setMastery(lines, mastery));
        onChosen?.();
      }}
    />
  );
}
