import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  finalCoveragePercent,
  outcomeOf,
  skippedPercent,
} from '../../domain/laps/progress';
import { earnsLap, LAP_GOAL } from '../../domain/laps/session';
import {
  useAppDispatch,
  useAppSelector,
  useLapSummary,
  useViewingEachSecond,
} from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import { selectFilm, selectLaps } from '../../stores/openFilm/selectors';
import {
  startNextLap,
  undoSkip,
  watchMissed,
} from '../../stores/playback/controls';
import { selectSpeed } from '../../stores/playback/selectors';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { NextLapGuard, SkipNotice } from '../film/LapAction';
import { overflowLabel } from '../film/LapCount';
import { LapGrid } from '../film/LapGrid';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { PlaybackErrorNotice } from './PlayerNotices';
import { useAudioTracks } from './useAudioTracks';

export function EndCard(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenShape();
  const title = useAppSelector(state => selectFilm(state).title);
  const laps = useAppSelector(selectLaps);
  const lap = useLapSummary();
  const viewing = useViewingEachSecond();
  const { session, durationMs } = viewing;
  const percent = finalCoveragePercent(viewing);
  const outcome = outcomeOf(session, durationMs);
  const status = earnsLap(session, durationMs) ? 'unsaved' : session.status;
  const isEarned = outcome === 'earned';

  return (
    <View style={layout.absoluteFill}>
      <Page
        header={<Header title={title} />}
        footer={status === 'unsaved' ? <PlaybackErrorNotice /> : <EndActions />}
      >
        <ScrollArea>
          <View style={[layout.centre, styles.middle]}>
            <Text
              type="label"
              role="heading"
              colour={isEarned ? 'goldText' : 'coral'}
            >
              {t(`player.end.${status}`)}
            </Text>
            <Text type="display" isCentred>
              {t('player.end.lapsDone', {
                done: Math.min(laps.length, LAP_GOAL),
              })}
              {overflowLabel(laps.length)}
            </Text>
            <View
              style={[styles.grid, (isShort || !isEarned) && styles.smallGrid]}
            >
              <LapGrid
                laps={laps}
                landsLastLap={status === 'counted'}
                current={lap}
              />
            </View>
            <Text colour="quiet" isCentred>
              {t(`player.end.reasons.${outcome}`, {
                percent,
                skipped: skippedPercent(session, durationMs),
                stage: session.stage,
              })}
            </Text>
          </View>
        </ScrollArea>
      </Page>
    </View>
  );
}

function EndActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status } = useLapSummary();
  const isOpen = status === 'active';

  return (
    <>
      {status === 'void' && <SkipNotice onUndo={() => dispatch(undoSkip())} />}
      {isOpen ? (
        <Button
          icon="play"
          label={t('player.watchMissed')}
          onPress={() => dispatch(watchMissed())}
        />
      ) : (
        <KeptSettings />
      )}
      <NextLapGuard onStart={() => dispatch(startNextLap())}>
        {button => (
          <Button
            {...button}
            tone={isOpen ? 'card' : 'gold'}
            icon={isOpen ? 'refresh' : 'play'}
          />
        )}
      </NextLapGuard>
    </>
  );
}

/** Names the speed unless it is the usual one, and the audio track if there is a choice. */
function KeptSettings(): ReactElement | null {
  const { t } = useTranslation();
  const speed = useAppSelector(selectSpeed);
  const track = useAudioTracks().current?.label;
  if (speed === 1 && !track) return null;

  return (
    <Text type="small" colour="quiet" isCentred>
      {speed !== 1 && track
        ? t('player.end.keepsBoth', { speed, track })
        : t('player.end.keepsOne', {
            setting: track ?? t('player.times', { speed }),
          })}
    </Text>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, gap: 8 },
  grid: { width: 268, marginTop: 8, marginBottom: 16 },
  smallGrid: { width: 190, marginTop: 0, marginBottom: 8 },
});
