import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { coveragePercent } from '../../domain/laps/progress';
import { wouldVoid } from '../../domain/laps/session';
import { useAppSelector } from '../../hooks/store';
import { selectShownViewing } from '../../stores/playback/selectors';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const COLOURS = {
  active: 'goldText',
  counted: 'tealText',
  void: 'coral',
  wouldVoid: 'coral',
} as const;

export function CoverageMeter({
  draggedMs,
}: {
  draggedMs: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { session, playhead, durationMs } = useAppSelector(selectShownViewing);
  const isAtRisk =
    draggedMs !== null &&
    wouldVoid(session, [playhead.positionMs, draggedMs], durationMs);
  const state = isAtRisk ? 'wouldVoid' : session.status;

  return (
    <Text
      type="label"
      colour={COLOURS[state]}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={layout.shrink}
    >
      {t(`player.meter.${state}`, {
        percent: coveragePercent(session, durationMs),
      })}
    </Text>
  );
}
