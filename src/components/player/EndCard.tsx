import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  coveragePercent,
  outcomeOf,
  skippedPercent,
} from '../../domain/laps/progress';
import { LAP_GOAL } from '../../domain/laps/session';
import { useAppSelector } from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import { selectFilm, selectLaps } from '../../stores/openFilm/selectors';
import { selectShownViewing } from '../../stores/playback/selectors';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { overflowLabel } from '../film/LapCount';
import { LapGrid } from '../film/LapGrid';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { EndActions } from './EndActions';

export function EndCard(): ReactElement {
  const title = useAppSelector(state => selectFilm(state).title);
  const laps = useAppSelector(selectLaps);
  const { session, durationMs } = useAppSelector(selectShownViewing);
  const { isShort } = useScreenShape();
  const isCounted = session.status === 'counted';

  return (
    <View style={layout.absoluteFill}>
      <Page header={<Header title={title} />} footer={<EndActions />}>
        <ScrollArea>
          <View style={[layout.centre, styles.middle]}>
            <Verdict />
            <View
              style={[styles.grid, (isShort || !isCounted) && styles.smallGrid]}
            >
              <LapGrid
                laps={laps}
                landsLastLap={isCounted}
                status={session.status}
                stage={session.stage}
                percent={coveragePercent(session, durationMs)}
              />
            </View>
            <Reason />
          </View>
        </ScrollArea>
      </Page>
    </View>
  );
}

function Verdict(): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector(selectLaps).length;
  const { status } = useAppSelector(selectShownViewing).session;

  return (
    <>
      <Text
        type="label"
        role="heading"
        colour={status === 'counted' ? 'goldText' : 'coral'}
      >
        {t(`player.end.${status}`)}
      </Text>
      <Text type="display" isCentred>
        {t('player.end.lapsDone', { done: Math.min(count, LAP_GOAL) })}
        {overflowLabel(count)}
      </Text>
    </>
  );
}

function Reason(): ReactElement {
  const { t } = useTranslation();
  const { session, durationMs } = useAppSelector(selectShownViewing);

  return (
    <Text colour="quiet" isCentred>
      {t(`player.end.reasons.${outcomeOf(session, durationMs)}`, {
        percent: coveragePercent(session, durationMs),
        skipped: skippedPercent(session, durationMs),
        stage: session.stage,
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, gap: 8 },
  grid: { width: 268, marginTop: 8, marginBottom: 16 },
  smallGrid: { width: 190, marginTop: 0, marginBottom: 8 },
});
