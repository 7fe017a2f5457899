import { useState } from 'react';

import {
  matchToEnglish,
  otherSlot,
  UNMATCHED,
  type Drafts,
  type Match,
} from '../../domain/lines/drafts';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { useAppSelector } from '../../hooks/store';
import {
  useSubtitlePicker,
  type Refusals,
} from '../subtitles/useSubtitlePicker';

export interface SubtitleDrafts {
  drafts: Drafts;
  refusals: Refusals;
  nativeMatch: Match;
  nativeLanguage: string;
  choose(slot: SubtitleSlot): Promise<void>;
  skip(slot: SubtitleSlot): void;
  undoMatch(): void;
  setNativeLanguage(language: string): void;
}

/** The two subtitle files of a film that is being added. */
export function useSubtitleDrafts(): SubtitleDrafts {
  const usualLanguage = useAppSelector(state => state.settings.nativeLanguage);
  const picker = useSubtitlePicker();
  const [drafts, setDrafts] = useState<Drafts>({});
  const [nativeMatch, setNativeMatch] = useState(UNMATCHED);
  const [language, setLanguage] = useState(usualLanguage);

  function change(changes: Drafts): void {
    const { english, native } = { ...drafts, ...changes };
    const match =
      english && native && matchToEnglish(native.cues, english.cues);
    setDrafts({ english, native });
    setNativeMatch(match ?? UNMATCHED);
    if (changes.native) setLanguage(changes.native.language);
  }

  return {
    drafts: {
      ...drafts,
      native: drafts.native && { ...drafts.native, language },
    },
    refusals: picker.refusals,
    nativeMatch,
    nativeLanguage: language,
    async choose(slot) {
      const isOtherEmpty = !drafts[otherSlot(slot)];
      const picked = await picker.pick({
        slot,
        isOtherEmpty,
        nativeLanguage: language,
      });
      if (picked) change(picked);
    },
    skip(slot) {
      if (picker.refusals[slot]) picker.dismiss(slot);
      else change({ [slot]: undefined });
    },
    undoMatch: () => setNativeMatch(UNMATCHED),
    setNativeLanguage: setLanguage,
  };
}
