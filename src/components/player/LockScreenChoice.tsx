import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectFilm, selectLines } from '../../stores/openFilm/selectors';
import { setPlayerOptions } from '../../stores/playback/controls';
import { selectIsAudioOnly } from '../../stores/playback/selectors';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';

/** The iOS lock screen has room for one pair of buttons. Android shows both. */
export function LockScreenChoice(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useDevice();
  const dispatch = useAppDispatch();
  const isAudioOnly = useAppSelector(selectIsAudioOnly);
  const hasLines = useAppSelector(selectLines).length > 0;
  const chosen = useAppSelector(state => selectFilm(state).lockScreenButtons);
  if (system !== 'ios' || !isAudioOnly || !hasLines) return null;

  return (
    <Notice
      isStatus
      icon="lock-closed-outline"
      colour="quiet"
      message={t('player.lockScreen.title')}
    >
      {(['seconds', 'lines'] as const).map(buttons => (
        <Chip
          key={buttons}
          role="radio"
          label={t(`player.lockScreen.${buttons}`)}
          isOn={buttons === chosen}
          onPress={() =>
            dispatch(setPlayerOptions({ lockScreenButtons: buttons }))
          }
        />
      ))}
    </Notice>
  );
}
