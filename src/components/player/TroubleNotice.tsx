import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { retryPlaying } from '../../stores/playback/lapPlayer';
import { countLap, saveProgress } from '../../stores/playback/saving';
import { selectPlayback } from '../../stores/playback/selectors';
import type { State } from '../../stores/store';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';

const RETRIES = {
  lapFailed: countLap,
  playerFailed: retryPlaying,
  progressFailed: saveProgress,
};

export function TroubleNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectTrouble);
  if (!trouble) return null;

  return (
    <Notice icon="alert-circle" colour="error" message={t(`player.${trouble}`)}>
      <Chip
        isGold
        label={t('common.retry')}
        onPress={() => void dispatch(RETRIES[trouble]())}
      />
    </Notice>
  );
}

function selectTrouble(state: State): keyof typeof RETRIES | null {
  const { status, saving } = selectPlayback(state);
  if (saving === 'lapFailed') return saving;
  if (status === 'failed') return 'playerFailed';
  return saving === 'progressFailed' ? saving : null;
}
