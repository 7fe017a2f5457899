import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { STAGES } from '../../domain/laps/stages';
import { useAppSelector, useLapSummary } from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useSize } from '../../hooks/useSize';
import { selectLaps, selectOpenEntry } from '../../stores/openFilm/selectors';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Header } from '../common/Header';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { FilmMenu } from '../film/FilmMenu';
import { FilmStill } from '../film/FilmStill';
import { FilmTiles } from '../film/FilmTiles';
import { LapAction } from '../film/LapAction';
import { FilmTitle } from '../film/LapCount';
import { LapGrid } from '../film/LapGrid';
import { ReimportAction } from '../film/ReimportAction';
import { StagePicker } from '../film/StagePicker';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { StageSquare } from '../ui/StageSquare';
import { Text } from '../ui/Text';

const LONG_TITLE_LENGTH = 40;
/** With less room than this, the still gives way altogether. */
const MIN_STILL_HEIGHT = 72;

export function FilmHomeScreen({
  navigation,
}: ScreenProps<'FilmHome'>): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTablet } = useScreenShape();
  const { film, laps, isVideoMissing } = useAppSelector(selectOpenEntry);
  const [{ height }, onTopLayout] = useSize();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasStill = height >= MIN_STILL_HEIGHT;
  const isTight = isShort || film.title.length > LONG_TITLE_LENGTH;

  return (
    <Page
      footer={
        <>
          <FilmTiles onOpen={screen => navigation.navigate(screen)} />
          {isVideoMissing ? (
            <ReimportAction film={film}>
              {(button, status) => (
                <>
                  {status ?? (
                    <Notice
                      icon="alert-circle"
                      colour="error"
                      message={t('film.videoMissing')}
                    />
                  )}
                  <Button {...button} />
                </>
              )}
            </ReimportAction>
          ) : (
            <LapAction
              filmId={film.id}
              onPlay={() => navigation.navigate('Player')}
            />
          )}
        </>
      }
    >
      <View
        onLayout={onTopLayout}
        style={[styles.top, isTablet && styles.tabletTop]}
      >
        {hasStill && <FilmStill path={film.stillPath} />}
        <View style={hasStill && styles.overStill}>
          <Header
            action={
              <IconButton
                icon="ellipsis-horizontal"
                label={t('film.menu')}
                onPress={() => setIsMenuOpen(true)}
              />
            }
          />
        </View>
      </View>
      <ScrollArea gap={10} style={styles.body}>
        <FilmTitle
          title={film.title}
          lapCount={laps.length}
          type={isTight ? 'subheading' : 'heading'}
        />
        <GridCard />
        <StagePicker
          onShadow={lineId => navigation.navigate('Shadowing', { lineId })}
        />
      </ScrollArea>
      {isMenuOpen && (
        <FilmMenu
          filmId={film.id}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={navigation.popToTop}
        />
      )}
    </Page>
  );
}

function GridCard(): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTablet, isLandscape } = useScreenShape();
  const laps = useAppSelector(selectLaps);
  const current = useLapSummary();

  return (
    <Card style={styles.card}>
      <View
        style={[
          styles.grid,
          isTablet ? styles.wideGrid : isShort && styles.smallGrid,
        ]}
      >
        <LapGrid
          columns={isTablet && isLandscape ? 20 : 10}
          laps={laps}
          current={current}
        />
      </View>
      <View style={styles.legend}>
        {STAGES.map(stage => (
          <View
            key={stage}
            accessible
            style={(isShort || isTablet) && styles.oneRow}
          >
            <Row gap={6}>
              <StageSquare stage={stage} />
              <Text type="figure">
                {laps.filter(lap => lap === stage).length}
              </Text>
            </Row>
            <Text type="small" colour="quiet" maxFontSizeMultiplier={1.15}>
              {t(`film.stages.${stage}.name`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The body keeps its own height, and the still gets what is left.
  top: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 220,
    marginBottom: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  tabletTop: { maxHeight: 400 },
  overStill: { paddingHorizontal: 8, paddingTop: 6 },
  body: { flexGrow: 0 },
  card: { flexDirection: 'row', gap: 14, paddingVertical: 12 },
  grid: { flex: 1.6, maxWidth: 220, justifyContent: 'center' },
  smallGrid: { maxWidth: 132 },
  wideGrid: { flex: 3, maxWidth: '100%' },
  legend: { flex: 1, justifyContent: 'space-between' },
  oneRow: { flexDirection: 'row', gap: 6 },
});
