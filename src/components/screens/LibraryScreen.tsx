import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectFilmSummaries } from '../../stores/library/selectors';
import { openFilm } from '../../stores/openFilm/openFilm';
import { EmptyState } from '../common/EmptyState';
import { LIST_DEFAULTS } from '../common/lists';
import { Page } from '../common/Page';
import { FilmMenu } from '../film/FilmMenu';
import { FilmCard } from '../library/FilmCard';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const films = useAppSelector(selectFilmSummaries);
  const [menuFilmId, setMenuFilmId] = useState<string | null>(null);
  const menuFilm = films.find(film => film.id === menuFilmId);

  function open(filmId: string): void {
    void dispatch(openFilm(filmId));
    navigation.navigate('FilmHome');
  }

  return (
    <Page
      header={
        <Row isSpread style={styles.header}>
          <View>
            <Text type="label" colour="goldText">
              {t('common.appName')}
            </Text>
            <Text type="title" role="heading">
              {t('library.title')}
            </Text>
          </View>
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
      footer={
        <Button
          icon="add"
          label={t('library.addFilm')}
          onPress={() => navigation.navigate('AddFilm')}
        />
      }
    >
      {films.length === 0 ? (
        <EmptyState
          title={t('library.emptyTitle')}
          body={t('library.emptyBody')}
        />
      ) : (
        <FlashList
          {...LIST_DEFAULTS}
          data={films}
          renderItem={({ item: film }) => (
            <FilmCard
              film={film}
              onPress={() => open(film.id)}
              onLongPress={() => setMenuFilmId(film.id)}
            />
          )}
        />
      )}
      {menuFilm && (
        <FilmMenu filmId={menuFilm.id} onClose={() => setMenuFilmId(null)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 14 },
});
