import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minutesUntilLap } from '../../domain/laps/progress';
import { MAX_LAP_SPEED } from '../../domain/laps/session';
import { SLOTS_OF_MODE } from '../../domain/laps/stages';
import {
  useAppSelector,
  useLapSummary,
  useViewingEachSecond,
} from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useSize } from '../../hooks/useSize';
import {
  selectFilm,
  selectLaps,
  selectLines,
} from '../../stores/openFilm/selectors';
import {
  selectCurrentLineIndex,
  selectPlayer,
  selectSubtitleMode,
} from '../../stores/playback/selectors';
import { LapGrid } from '../film/LapGrid';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const MAX_GRID_SIDE = { phone: 256, tablet: 340 };
/** Any smaller, and the squares could not be told apart. */
const MIN_GRID_SIDE = 70;

/** What Audio only shows in place of the picture. */
export function ListeningView(): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTablet } = useScreenShape();
  const title = useAppSelector(state => selectFilm(state).title);
  const laps = useAppSelector(selectLaps);
  const hasSubtitles = useAppSelector(selectSubtitleMode) !== 'none';
  const lap = useLapSummary();
  const [{ height: side }, onLayout] = useSize();

  return (
    <View style={[layout.fill, layout.centre, styles.view]}>
      {!isShort && (
        <View style={[layout.centre, styles.heading]}>
          <Text type="label" colour="goldText">
            {t('player.listening')}
          </Text>
          <Text type="title" numberOfLines={1}>
            {title}
          </Text>
        </View>
      )}
      <View
        onLayout={onLayout}
        style={[
          styles.grid,
          {
            height: isTablet ? MAX_GRID_SIDE.tablet : MAX_GRID_SIDE.phone,
            width: side,
          },
        ]}
      >
        {side >= MIN_GRID_SIDE && <LapGrid laps={laps} current={lap} />}
      </View>
      <LapStatus />
      {hasSubtitles ? (
        <CurrentLine />
      ) : (
        <Text colour="quiet" maxFontSizeMultiplier={1.3}>
          {t('player.listeningHint')}
        </Text>
      )}
    </View>
  );
}

/** Says nothing while a notice explains why the lap is not moving on. */
function LapStatus(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const viewing = useViewingEachSecond();
  const isLooping = useAppSelector(state => selectPlayer(state).loop !== null);
  const minutes = minutesUntilLap(viewing);
  const isEarning =
    viewing.session.status === 'active' &&
    viewing.playhead.speed <= MAX_LAP_SPEED;
  if (isLooping || (minutes === null && !isEarning)) return null;

  return (
    <Text type="subheading" isCentred>
      {minutes === null
        ? t('player.notEnoughLeft')
        : t('player.untilLap', { time: format.length(minutes * 60_000) })}
    </Text>
  );
}

/** The last line said, in the chosen subtitles alone. */
function CurrentLine(): ReactElement {
  const line = useAppSelector(
    state => selectLines(state)[selectCurrentLineIndex(state)],
  );
  const [leading, second] = SLOTS_OF_MODE[useAppSelector(selectSubtitleMode)];

  return (
    <View style={second ? styles.bothLanguages : styles.oneLanguage}>
      <Text type="quote" isCentred>
        {leading && line?.[leading]}
      </Text>
      {second && (
        <Text type="small" colour="quiet" isCentred maxFontSizeMultiplier={1.3}>
          {line?.[second]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: 6, overflow: 'hidden' },
  heading: { alignSelf: 'stretch', gap: 6 },
  // Yoga does not shrink the width of a box that has an aspect ratio, so the width is measured.
  grid: { flexShrink: 1, marginVertical: 8 },
  // Room for two rows in each language, so that the grid keeps still between lines.
  oneLanguage: { minHeight: 42, justifyContent: 'center' },
  bothLanguages: { minHeight: 80, justifyContent: 'center' },
});
