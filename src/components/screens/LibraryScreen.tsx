import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  type ComponentProps,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { useDependencies } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectEntries } from '../../stores/library/selectors';
import type { LibraryEntry } from '../../stores/library/slice';
import { openFilm } from '../../stores/openFilm/openFilm';
import { EmptyState } from '../common/EmptyState';
import { LIST_DEFAULTS } from '../common/lists';
import { Page } from '../common/Page';
import { FilmMenu } from '../film/FilmMenu';
import { FeaturedFilmCard, FilmCard } from '../library/FilmCard';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { analyser } = useDependencies();
  const entries = useAppSelector(selectEntries);
  const [menuFilmId, setMenuFilmId] = useState<string | null>(null);
  const menuFilm = entries.find(({ film }) => film.id === menuFilmId)?.film;
  const [featured, ...others] = entries;

  useFocusEffect(useCallback(() => void analyser.closeFilm(), [analyser]));

  function open({ film }: LibraryEntry, screen: 'FilmHome' | 'Player'): void {
    void dispatch(openFilm(film.id));
    navigation.navigate(screen);
  }

  const cardProps = (entry: LibraryEntry): ComponentProps<typeof FilmCard> => ({
    entry,
    onPress: () => open(entry, 'FilmHome'),
    onLongPress: () => setMenuFilmId(entry.film.id),
  });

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
          tone={featured ? 'card' : 'gold'}
          label={t('library.addFilm')}
          onPress={() => navigation.navigate('AddFilm')}
        />
      }
    >
      {!featured ? (
        <EmptyState
          title={t('library.emptyTitle')}
          body={t('library.emptyBody')}
        />
      ) : (
        <FlashList
          {...LIST_DEFAULTS}
          data={others}
          keyExtractor={({ film }) => film.id}
          ListHeaderComponent={
            <FeaturedFilmCard
              {...cardProps(featured)}
              onPlay={() => open(featured, 'Player')}
            />
          }
          renderItem={({ item }) => <FilmCard {...cardProps(item)} />}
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
