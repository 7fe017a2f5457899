import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { coveragePercent } from '../../domain/laps/progress';
import { useAppSelector, useViewing } from '../../hooks/store';
import { selectLaps, selectLines } from '../../stores/openFilm/selectors';
import { selectCurrentLineIndex } from '../../stores/playback/selectors';
import { PAGE_MARGIN } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { LapGrid } from '../film/LapGrid';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Covers the picture. It must stay mounted beneath, or the phone stops it on locking. */
export function ListeningView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const laps = useAppSelector(selectLaps);
  const { session, durationMs } = useViewing();
  const line = useAppSelector(
    state => selectLines(state)[selectCurrentLineIndex(state)],
  );
  const percent = coveragePercent(session, durationMs);

  return (
    <Row gap={PAGE_MARGIN} style={[layout.absoluteFill, styles.view]}>
      <View style={styles.grid}>
        <LapGrid
          laps={laps}
          status={session.status}
          stage={session.stage}
          percent={percent}
        />
      </View>
      <View style={styles.words}>
        <Text type="label" colour="goldText">
          {t('player.listening', { percent })}
        </Text>
        {line && (
          <Text type="quote" numberOfLines={3}>
            {line.english || line.native}
          </Text>
        )}
        <Text type="small" colour="quiet" maxFontSizeMultiplier={1.15}>
          {t('player.listeningHint')}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  view: {
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: palette.page,
  },
  grid: { height: '66%', maxHeight: 240, aspectRatio: 1 },
  words: { flex: 1, maxWidth: 320, gap: 8 },
}));
