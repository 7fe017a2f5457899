import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MASTERIES, masteryOf } from '../../domain/lines/mastery';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { setMastery } from '../../stores/openFilm/lineWork';
import { selectMasteries } from '../../stores/openFilm/selectors';
import { MasteryRing } from '../lines/MasteryRing';
import { SegmentedControl } from '../ui/SegmentedControl';

export function MasteryPicker({ lineId }: { lineId: string }): ReactElement {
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
      chosen={masteryOf(masteries, lineId)}
      onChoose={mastery => void dispatch(setMastery(lineId, mastery))}
    />
  );
}
