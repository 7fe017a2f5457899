import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '../../core/routes';
import { matcherOf } from '../../domain/lines/filter';
import type { Line } from '../../domain/lines/lines';
import type { Passage } from '../../domain/lines/passages';
import { findAdjacent } from '../../domain/lines/timeline';
import {
  compareSpeech,
  type Comparison,
  type Hint,
} from '../../domain/speech/compareSpeech';
import type { Take } from '../../domain/takes/take';
import { useDependencies } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectLinesById,
  selectMasteries,
  selectNotedLineIds,
} from '../../stores/openFilm/selectors';
import { enterLine, loadSounds } from '../../stores/shadowing/listening';
import { leaveLine } from '../../stores/shadowing/recording';
import { selectPassage, selectTake } from '../../stores/shadowing/selectors';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { MasteryPicker } from '../lines/MasteryPicker';
import { Feedback } from '../shadowing/Feedback';
import { LineLayout } from '../shadowing/LineLayout';
import { ListeningOptions } from '../shadowing/ListeningOptions';
import { useLoopSpan, useReference, useSound } from '../shadowing/useSound';
import { VoiceButtons } from '../shadowing/VoiceButtons';
import { WaveformCard } from '../shadowing/WaveformCard';
import { IconButton } from '../ui/IconButton';

const MELODY_HINTS: Hint[] = [
  'flatMelody',
  'fallAtEnd',
  'riseAtEnd',
  'followMelody',
];

export function ShadowingScreen(
  props: ScreenProps<'Shadowing'>,
): ReactElement | null {
  const { navigation, route } = props;
  const hasLine = useAppSelector(selectLinesById).has(route.params.lineId);

  // A fit can move the line out of the film.
  useFocusEffect(
    useCallback(() => {
      if (!hasLine) navigation.goBack();
    }, [hasLine, navigation]),
  );

  return hasLine ? <Shadowing {...props} /> : null;
}

function Shadowing({
  navigation,
  route,
}: ScreenProps<'Shadowing'>): ReactElement {
  const { lineId, filter = 'all', keepsBookmark = false } = route.params;
  const { t } = useTranslation();
  const { practicePlayer } = useDependencies();
  const dispatch = useAppDispatch();
  const notedIds = useAppSelector(selectNotedLineIds);
  const lines = useAppSelector(selectEnglishLines);
  const masteries = useAppSelector(selectMasteries);
  const passage = useAppSelector(state => selectPassage(state, lineId));
  const take = useAppSelector(state => selectTake(state, passage));
  const comparison = useComparison(passage, take);

  const index = lines.indexOf(passage.first);
  const passesFilter = matcherOf({ mastery: filter, query: '' }, masteries);
  const previous = findAdjacent(lines, index, -1, passesFilter);
  const next = findAdjacent(
    lines,
    lines.indexOf(passage.last),
    1,
    passesFilter,
  );
  const place = t('shadowing.title', {
    number: index + 1,
    total: lines.length,
  });
  const goTo = (line: Line): void =>
    navigation.setParams({ lineId: line.id, keepsBookmark: false });

  const noted = passage.lines.find(({ id }) => notedIds.has(id));

  function openNotes(): void {
    navigation.navigate(noted ? 'Notes' : 'NoteEditor', {
      lineId: (noted ?? passage.first).id,
    });
  }

  useFocusEffect(
    useCallback(() => {
      dispatch(enterLine(lineId, { keepsBookmark }));
      return () => dispatch(leaveLine());
    }, [dispatch, lineId, keepsBookmark]),
  );
  useLoadSounds(passage, next);
  useEffect(() => practicePlayer.unload, [practicePlayer]);

  return (
    <Page
      header={
        <Header
          title={
            filter === 'all'
              ? place
              : `${place} · ${t(`lines.mastery.${filter}`)}`
          }
          action={
            <IconButton
              icon={noted ? 'document-text' : 'document-text-outline'}
              label={t('notes.ofLine')}
              onPress={openNotes}
            />
          }
        />
      }
      footer={
        <>
          <Feedback passage={passage} comparison={comparison} />
          <View>
            <ListeningOptions hasTake={take !== undefined} />
            <VoiceButtons
              hasTake={take !== undefined}
              onPrevious={previous && (() => goTo(previous))}
              onNext={next && (() => goTo(next))}
            />
          </View>
          <MasteryPicker lines={passage.lines} />
        </>
      }
    >
      <LineLayout passage={passage}>
        <WaveformCard
          passage={passage}
          showsReferenceMelody={
            comparison !== null && MELODY_HINTS.includes(comparison.hint)
          }
        />
      </LineLayout>
    </Page>
  );
}

function useComparison(
  passage: Passage,
  take: Take | undefined,
): Comparison | null {
  const sound = useSound(useReference(passage));
  return useMemo(
    () =>
      take?.speech && sound.status === 'ready'
        ? compareSpeech(sound.speech, take.speech, take.speed)
        : null,
    [sound, take],
  );
}

/** Loads again whenever a trim, a phrase or another take needs more of the film. */
function useLoadSounds(passage: Passage, nextLine: Line | undefined): void {
  const dispatch = useAppDispatch();
  const loop = useLoopSpan(passage);
  const reference = useReference(passage);
  const next = useAppSelector(
    state => nextLine && selectPassage(state, nextLine.id),
  );

  useEffect(() => {
    let isCurrent = true;
    void dispatch(loadSounds(passage, next, () => isCurrent));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, passage, loop, reference, next]);
}
