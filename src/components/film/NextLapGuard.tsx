import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLapSummary } from '../../hooks/store';
import { Dialog } from '../common/Dialog';
import type { TouchableProps } from '../ui/Touchable';

interface Props {
  onStart(): void;
  children(button: TouchableProps): ReactElement;
}

/** "Start next lap", which asks first while the lap before it could still be saved. */
export function NextLapGuard({ onStart, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasProgressToLose, percent } = useLapSummary();
  const [isAsking, setIsAsking] = useState(false);
  const label = t('film.startNextLap');

  function start(): void {
    setIsAsking(false);
    onStart();
  }

  return (
    <>
      {children({
        label,
        onPress: hasProgressToLose ? () => setIsAsking(true) : start,
      })}
      {isAsking && (
        <Dialog
          title={t('player.end.giveUpQuestion')}
          body={t('film.lapEnds', { percent })}
          confirmLabel={label}
          onConfirm={start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
