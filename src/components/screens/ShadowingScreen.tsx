import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import { matcherOf, NO_FILTER } from '../../domain/lines/filter';
import { findAdjacent } from '../../domain/lines/timeline';
import { canPlay } from '../../domain/takes/audioOwner';
import { useDependencies } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectMasteries,
} from '../../stores/openFilm/selectors';
import { enterLine, leaveLine } from '../../stores/shadowing/visit';
import { required } from '../../utils/required';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { Feedback } from '../shadowing/Feedback';
import { LineStage } from '../shadowing/LineStage';
import { ListeningOptions } from '../shadowing/ListeningOptions';
import { MasteryPicker } from '../shadowing/MasteryPicker';
import { PrepareLine } from '../shadowing/PrepareLine';
import { useLineSpan } from '../shadowing/useLineSpan';
import { useScrollToWhatMatters } from '../shadowing/useScrollToWhatMatters';
import { useSound } from '../shadowing/useSound';
import { VoiceButtons } from '../shadowing/VoiceButtons';
import { WaveformCard } from '../shadowing/WaveformCard';
import { IconButton } from '../ui/IconButton';

export function ShadowingScreen({
  navigation,
  route,
}: ScreenProps<'Shadowing'>): ReactElement {
  const { lineId, filter = NO_FILTER } = route.params;
  const { t } = useTranslation();
  const { practicePlayer } = useDependencies();
  const dispatch = useAppDispatch();
  const sentences = useAppSelector(selectEnglishLines);
  const passesFilter = matcherOf(filter, useAppSelector(selectMasteries));
  const canMoveOn = useAppSelector(state => canPlay(state.shadowing.audio));

  const index = sentences.findIndex(({ id }) => id === lineId);
  const line = required(sentences[index], 'line to shadow');
  const previous = findAdjacent(sentences, index, -1, passesFilter);
  const next = findAdjacent(sentences, index, 1, passesFilter);
  const place = t('shadowing.title', {
    number: index + 1,
    total: sentences.length,
  });
  const filterName =
    filter.mastery === 'all'
      ? filter.query.trim()
      : t(`lines.mastery.${filter.mastery}`);
  const span = useLineSpan(line);
  const sound = useSound(span);
  const scroll = useScrollToWhatMatters();

  useFocusEffect(
    useCallback(() => {
      dispatch(enterLine(lineId));
      return () => dispatch(leaveLine());
    }, [dispatch, lineId]),
  );
  useEffect(() => practicePlayer.unload, [practicePlayer]);

  return (
    <Page
      header={
        <Header
          title={filterName ? `${place} · ${filterName}` : place}
          action={
            <IconButton
              icon="document-text-outline"
              label={t('notes.ofLine')}
              onPress={() => navigation.navigate('Notes', { lineId })}
            />
          }
        />
      }
      footer={
        <>
          <ListeningOptions line={line} />
          <VoiceButtons />
          <MasteryPicker lineId={lineId} />
        </>
      }
    >
      <ScrollArea {...scroll} gap={10}>
        <LineStage
          line={line}
          previous={canMoveOn ? previous : undefined}
          next={canMoveOn ? next : undefined}
          onGo={({ id }) => navigation.setParams({ lineId: id })}
        />
        <WaveformCard span={span} sound={sound} />
        <Feedback sound={sound} />
      </ScrollArea>
      {next && sound !== 'loading' && <PrepareLine line={next} />}
    </Page>
  );
}
