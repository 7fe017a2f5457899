import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canPlay } from '../../domain/takes/audioOwner';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsVideoMissing } from '../../stores/openFilm/selectors';
import {
  changeOptions,
  playBackToBack,
} from '../../stores/shadowing/listening';
import {
  selectAudioOwner,
  selectShadowingOptions,
} from '../../stores/shadowing/selectors';
import { SpeedChip } from '../player/SpeedChip';
import { Chip } from '../ui/Chip';
import { ChipStrip } from '../ui/ChipRow';

const SLOWER_SPEEDS = [0.5, 0.75, 0.9, 1];

export function ListeningOptions({
  hasTake,
}: {
  hasTake: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLooping, hasGap, speed } = useAppSelector(selectShadowingOptions);
  const isBusy = !canPlay(useAppSelector(selectAudioOwner));
  const isVideoMissing = useAppSelector(selectIsVideoMissing);

  return (
    <ChipStrip isCentred>
      <Chip
        role="switch"
        icon="repeat"
        label={t('shadowing.loop')}
        isOn={isLooping}
        onPress={() => dispatch(changeOptions({ isLooping: !isLooping }))}
      />
      <Chip
        role="switch"
        icon="hourglass-outline"
        label={t('shadowing.gap')}
        isOn={hasGap}
        isDisabled={!isLooping}
        onPress={() => dispatch(changeOptions({ hasGap: !hasGap }))}
      />
      <SpeedChip
        speeds={SLOWER_SPEEDS}
        speed={speed}
        isDisabled={isBusy}
        onChoose={to => dispatch(changeOptions({ speed: to }))}
      />
      <Chip
        icon="swap-vertical"
        label={t('shadowing.backToBack')}
        isDisabled={isBusy || isVideoMissing || !hasTake}
        onPress={() => void dispatch(playBackToBack())}
      />
    </ChipStrip>
  );
}
