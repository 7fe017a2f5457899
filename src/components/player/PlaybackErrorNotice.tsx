import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { retryPlaying } from '../../stores/playback/controls';
import { countLap, saveProgress } from '../../stores/playback/saving';
import { selectPlayer } from '../../stores/playback/selectors';
import type { RootState } from '../../stores/store';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';

const RETRIES = {
  lapFailed: countLap,
  playerFailed: retryPlaying,
  progressFailed: saveProgress,
};

export function PlaybackErrorNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectPlaybackError);
  if (!error) return null;

  return (
    <Notice icon="alert-circle" colour="error" message={t(`player.${error}`)}>
      <Chip
        isGold
        label={t('common.retry')}
        onPress={() => void dispatch(RETRIES[error]())}
      />
    </Notice>
  );
}

function selectPlaybackError(state: RootState): keyof typeof RETRIES | null {
  const { status, saveStatus } = selectPlayer(state);
  if (saveStatus === 'lapFailed') return saveStatus;
  if (status === 'failed') return 'playerFailed';
  return saveStatus === 'progressFailed' ? saveStatus : null;
}
