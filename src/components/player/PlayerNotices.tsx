import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import { lacksOnlyEnding } from '../../domain/laps/progress';
import { MAX_LAP_SPEED } from '../../domain/laps/session';
import { hasEnglish, type Line } from '../../domain/lines/lines';
import { useDevice } from '../../hooks/services';
import {
  useAppDispatch,
  useAppSelector,
  useLapSummary,
  useViewingEachSecond,
} from '../../hooks/store';
import { selectLines } from '../../stores/openFilm/selectors';
import {
  backToLap,
  retryPlaying,
  setPlayerFocused,
  setPlayerOptions,
  startNextLap,
  undoSkip,
  watchMissed,
} from '../../stores/playback/controls';
import { countLap, saveProgress } from '../../stores/playback/saving';
import {
  selectIsAudioOnly,
  selectLockScreenButtons,
  selectPlayer,
} from '../../stores/playback/selectors';
import type { RootState } from '../../stores/store';
import { Notice } from '../common/Notice';
import { MinutesLeftNotice, NextLapGuard, SkipNotice } from '../film/LapAction';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const RETRIES = {
  lapFailed: countLap,
  playerFailed: retryPlaying,
  progressFailed: saveProgress,
};

export function PlayerNotices(): ReactElement {
  const loop = useAppSelector(state => selectPlayer(state).loop);
  return (
    <>
      <PlaybackErrorNotice />
      {loop ? <LoopBar line={loop.line} pass={loop.pass} /> : <LapNotice />}
    </>
  );
}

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

function LoopBar({ line, pass }: { line: Line; pass: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const dispatch = useAppDispatch();

  function shadow(): void {
    // First, so that the lap does not play for a moment before Shadowing opens.
    dispatch(setPlayerFocused(false));
    dispatch(backToLap());
    navigation.navigate('Shadowing', { lineId: line.id });
  }

  return (
    <Notice
      isStatus
      icon="repeat"
      colour="gold"
      message={t('player.looping', { pass })}
    >
      <Chip
        colour="text"
        label={t('player.backToLap')}
        onPress={() => dispatch(backToLap())}
      />
      {hasEnglish(line) && (
        <Chip
          isPrimary
          icon="mic"
          label={t('player.shadow')}
          onPress={shadow}
        />
      )}
    </Notice>
  );
}

/** Says that the lap is counted, or what keeps it from counting. */
function LapNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAudioOnly = useAppSelector(selectIsAudioOnly);
  const { session, playhead, durationMs } = useViewingEachSecond();
  const { minutesLeft } = useLapSummary();
  const nextLap = (
    <NextLapGuard onStart={() => dispatch(startNextLap())}>
      {button => <Chip {...button} />}
    </NextLapGuard>
  );

  if (session.status === 'void') {
    return (
      <SkipNotice onUndo={() => dispatch(undoSkip())}>{nextLap}</SkipNotice>
    );
  }
  if (session.status === 'counted') {
    return (
      <Notice
        icon="checkmark-circle"
        colour="teal"
        message={t('player.counted')}
      >
        {nextLap}
      </Notice>
    );
  }
  if (minutesLeft !== null) {
    // Audio only always shows the minutes that are left.
    return isAudioOnly ? null : <MinutesLeftNotice minutes={minutesLeft} />;
  }
  if (lacksOnlyEnding(session, durationMs)) {
    return (
      <Notice
        icon="flag-outline"
        colour="coral"
        message={t('player.endingJumped')}
      >
        <Chip
          isGold
          label={t('player.watchMissed')}
          onPress={() => dispatch(watchMissed())}
        />
      </Notice>
    );
  }
  if (playhead.speed > MAX_LAP_SPEED) {
    return (
      <Notice
        icon="speedometer-outline"
        colour="coral"
        message={t('player.tooFast')}
      />
    );
  }
  return null;
}

/** The iOS lock screen has room for one pair of buttons. Android shows both. */
export function LockScreenChoice(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useDevice();
  const dispatch = useAppDispatch();
  const hasLines = useAppSelector(selectLines).length > 0;
  const chosen = useAppSelector(selectLockScreenButtons);
  if (system !== 'ios' || !chosen || !hasLines) return null;

  return (
    <Row gap={6} style={layout.centre}>
      <Text type="small" colour="quiet">
        {t('player.lockScreen.title')}
      </Text>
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
    </Row>
  );
}
