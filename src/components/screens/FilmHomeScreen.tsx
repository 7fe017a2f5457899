import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { useDependencies } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import {
  selectFilm,
  selectIsVideoMissing,
  selectLaps,
} from '../../stores/openFilm/selectors';
import { Header } from '../common/Header';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { FilmMenu } from '../film/FilmMenu';
import { FilmTiles } from '../film/FilmTiles';
import { GridCard } from '../film/GridCard';
import { LapAction } from '../film/LapAction';
import { LapCount } from '../film/LapCount';
import { ReimportAction } from '../film/ReimportAction';
import { StagePicker } from '../film/StagePicker';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const LONG_TITLE_LENGTH = 40;

export function FilmHomeScreen({
  navigation,
}: ScreenProps<'FilmHome'>): ReactElement {
  const { t } = useTranslation();
  const { analyser } = useDependencies();
  const film = useAppSelector(selectFilm);
  const { id: filmId, title } = film;
  const laps = useAppSelector(selectLaps);
  const isVideoMissing = useAppSelector(selectIsVideoMissing);
  const isTight = useScreenShape().isShort || title.length > LONG_TITLE_LENGTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => () => void analyser.closeFilm(), [analyser]);

  return (
    <Page
      header={
        <Header
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('film.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
      footer={
        <>
          <FilmTiles onOpen={screen => navigation.navigate(screen)} />
          {isVideoMissing ? (
            <>
              <Notice
                icon="alert-circle"
                colour="error"
                message={t('film.videoMissing')}
              />
              <ReimportAction film={film}>
                {button => <Button {...button} />}
              </ReimportAction>
            </>
          ) : (
            <LapAction onPlay={() => navigation.navigate('Player')} />
          )}
        </>
      }
    >
      <ScrollArea>
        <Row isSpread gap={0} style={styles.heading}>
          <Text
            type={isTight ? 'subheading' : 'heading'}
            role="heading"
            style={layout.shrink}
          >
            {title}
          </Text>
          <LapCount count={laps.length} />
        </Row>
        <GridCard />
        <StagePicker />
      </ScrollArea>
      {isMenuOpen && (
        <FilmMenu
          filmId={filmId}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={navigation.popToTop}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
    marginBottom: -4,
  },
});
