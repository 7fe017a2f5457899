import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import { selectFilm } from '../../stores/openFilm/selectors';
import {
  selectLapNumber,
  selectViewing,
} from '../../stores/playback/selectors';
import { Header } from '../common/Header';
import { IconButton } from '../ui/IconButton';
import type { FullScreen } from './useFullScreen';

export function PlayerHeader({
  fullScreen,
}: {
  fullScreen: FullScreen;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useScreenShape();
  const title = useAppSelector(state => selectFilm(state).title);
  const stage = useAppSelector(state => selectViewing(state).session.stage);
  const lap = t('player.lap', { number: useAppSelector(selectLapNumber) });

  return (
    <Header
      title={
        isTablet
          ? `${title} · ${lap}`
          : `${lap} · ${t(`film.stages.${stage}.name`)}`
      }
      action={
        fullScreen.isAllowed && (
          <IconButton
            icon={fullScreen.isOn ? 'contract' : 'expand'}
            label={t(
              fullScreen.isOn ? 'player.leaveFullScreen' : 'player.fullScreen',
            )}
            onPress={fullScreen.toggle}
          />
        )
      }
    />
  );
}
