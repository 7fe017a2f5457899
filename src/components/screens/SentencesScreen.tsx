import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import { NO_FILTER } from '../../domain/lines/filter';
import type { Line } from '../../domain/lines/lines';
import { useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectTracks,
} from '../../stores/openFilm/selectors';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { SentenceFilters } from '../lines/SentenceFilters';
import { SentenceList } from '../lines/SentenceList';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function SentencesScreen({
  navigation,
}: ScreenProps<'Sentences'>): ReactElement {
  const { t } = useTranslation();
  const hasSentences = useAppSelector(selectEnglishLines).length > 0;
  const hasFile = useAppSelector(selectTracks).english !== null;
  const [isSearching, setIsSearching] = useState(false);
  const [typedFilter, setTypedFilter] = useState(NO_FILTER);
  // The field shows each letter first, and the list follows.
  const filter = useDeferredValue(typedFilter);

  const shadow = useCallback(
    (line: Line) =>
      navigation.navigate('Shadowing', {
        lineId: line.id,
        filter: filter.mastery,
        keepsBookmark: filter.query.trim() !== '',
      }),
    [navigation, filter],
  );
  const openNotes = useCallback(
    (line: Line) => navigation.navigate('Notes', { lineId: line.id }),
    [navigation],
  );

  if (!hasSentences) {
    return (
      <Page
        header={<Header title={t('lines.title')} />}
        footer={
          <Button
            label={t(hasFile ? 'subtitles.title' : 'lines.addSubtitles')}
            onPress={() => navigation.navigate('Subtitles')}
          />
        }
      >
        <EmptyState
          icon="chatbox-ellipses-outline"
          title={t('lines.emptyTitle')}
          body={t(hasFile ? 'lines.noneInFilm' : 'lines.emptyBody')}
        />
      </Page>
    );
  }

  return (
    <Page
      header={
        <Header
          title={t('lines.title')}
          action={
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={t(isSearching ? 'lines.closeSearch' : 'lines.search')}
              onPress={() => {
                setIsSearching(!isSearching);
                setTypedFilter({ ...typedFilter, query: '' });
              }}
            />
          }
        />
      }
    >
      <SentenceFilters
        filter={typedFilter}
        isSearching={isSearching}
        onChange={setTypedFilter}
      />
      <SentenceList filter={filter} onShadow={shadow} onOpenNotes={openNotes} />
    </Page>
  );
}
