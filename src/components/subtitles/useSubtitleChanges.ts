import { useState } from 'react';

import { type Drafts, otherSlot } from '../../domain/lines/drafts';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { applySubtitles } from '../../stores/openFilm/applySubtitles';
import {
  needsConfirmation,
  planSubtitles,
  type SubtitlePlan,
} from '../../stores/openFilm/planSubtitles';
import { selectTracks } from '../../stores/openFilm/selectors';
import { type SubtitlePicker, useSubtitlePicker } from './useSubtitlePicker';

export interface SubtitleChanges extends SubtitlePicker {
  /** The files saved last, for the remarks on how they were read. */
  justSaved: Drafts;
  /** A change that waits for the learner's answer. */
  question: SubtitlePlan | null;
  isBusy: boolean;
  choose(slot: SubtitleSlot): Promise<void>;
  remove(slot: SubtitleSlot): Promise<void>;
  confirm(plan: SubtitlePlan): Promise<void>;
  cancel(): void;
}

export function useSubtitleChanges(): SubtitleChanges {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const usualLanguage = useAppSelector(state => state.settings.nativeLanguage);
  const picker = useSubtitlePicker();
  const [justSaved, setJustSaved] = useState<Drafts>({});
  const [isBusy, setIsBusy] = useState(false);
  const [question, setQuestion] = useState<SubtitlePlan | null>(null);

  async function confirm(plan: SubtitlePlan): Promise<void> {
    setQuestion(null);
    setIsBusy(true);
    if (await dispatch(applySubtitles(plan))) setJustSaved(plan.drafts);
    setIsBusy(false);
  }

  return {
    ...picker,
    justSaved,
    question,
    isBusy: isBusy || picker.isPicking,
    async choose(slot) {
      const drafts = await picker.pick({
        slot,
        isOtherEmpty: !tracks[otherSlot(slot)],
        nativeLanguage: tracks.native?.language ?? usualLanguage,
      });
      if (!drafts) return;
      setIsBusy(true);
      const plan = await dispatch(planSubtitles(drafts)).finally(() =>
        setIsBusy(false),
      );
      if (needsConfirmation(plan)) setQuestion(plan);
      else await confirm(plan);
    },
    async remove(slot) {
      setQuestion(await dispatch(planSubtitles({}, slot)));
    },
    confirm,
    cancel: () => setQuestion(null),
  };
}
