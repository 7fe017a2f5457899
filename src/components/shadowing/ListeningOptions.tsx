import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '../../domain/lines/lines';
import { canPlay } from '../../domain/takes/audioOwner';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsVideoMissing } from '../../stores/openFilm/selectors';
import {
  changeOptions,
  playBackToBack,
} from '../../stores/shadowing/listening';
import { selectTake } from '../../stores/shadowing/selectors';
import { ListRow } from '../common/ListRow';
import { SpeedChip } from '../player/SpeedChip';
import { Chip } from '../ui/Chip';
import { ChipStrip } from '../ui/ChipRow';
import { Divider } from '../ui/Divider';
import { TrimSheet } from './TrimSheet';

const SLOWER_SPEEDS = [0.5, 0.75, 0.9, 1];

export function ListeningOptions({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLooping = useAppSelector(state => state.shadowing.isLooping);
  const pauses = useAppSelector(state => state.shadowing.pausesAfterPass);
  const speed = useAppSelector(state => state.shadowing.speed);
  const hasTake = useAppSelector(state => selectTake(state) !== undefined);
  const canPlayFilm = useAppSelector(
    state => canPlay(state.shadowing.audio) && !selectIsVideoMissing(state),
  );
  const [isTrimming, setIsTrimming] = useState(false);

  return (
    <ChipStrip isCentred>
      <Chip
        role="switch"
        icon="repeat"
        label={t('shadowing.loop')}
        isOn={isLooping}
        onPress={() => dispatch(changeOptions({ isLooping: !isLooping }))}
      />
      <SpeedChip
        speeds={SLOWER_SPEEDS}
        speed={speed}
        onChoose={to => dispatch(changeOptions({ speed: to }))}
      >
        <Divider />
        <ListRow
          role="switch"
          icon="hourglass-outline"
          label={t('shadowing.pauseAfterPass')}
          isOn={pauses}
          endIcon={pauses ? 'checkbox' : 'square-outline'}
          onPress={() => dispatch(changeOptions({ pausesAfterPass: !pauses }))}
        />
      </SpeedChip>
      <Chip
        icon="swap-vertical"
        label={t('shadowing.backToBack')}
        isDisabled={!canPlayFilm || !hasTake}
        onPress={() => void dispatch(playBackToBack())}
      />
      <Chip
        icon="cut-outline"
        label={t('shadowing.trim.open')}
        isDisabled={!canPlayFilm}
        onPress={() => setIsTrimming(true)}
      />
      {isTrimming && (
        <TrimSheet line={line} onClose={() => setIsTrimming(false)} />
      )}
    </ChipStrip>
  );
}
