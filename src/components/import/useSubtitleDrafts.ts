import { useState } from 'react';

import { type Drafts, otherSlot } from '../../domain/lines/drafts';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { useAppSelector } from '../../hooks/store';
import {
  type Refusals,
  useSubtitlePicker,
} from '../subtitles/useSubtitlePicker';

export interface SubtitleDrafts {
  drafts: Drafts;
  refusals: Refusals;
  nativeLanguage: string;
  choose(slot: SubtitleSlot): Promise<void>;
  skip(slot: SubtitleSlot): void;
  setNativeLanguage(language: string): void;
}

/** The two subtitle files of a film that is being added. */
export function useSubtitleDrafts(): SubtitleDrafts {
  const usualLanguage = useAppSelector(state => state.settings.nativeLanguage);
  const picker = useSubtitlePicker();
  const [drafts, setDrafts] = useState<Drafts>({});
  const [language, setLanguage] = useState(usualLanguage);

  return {
    drafts: {
      ...drafts,
      native: drafts.native && { ...drafts.native, language },
    },
    refusals: picker.refusals,
    nativeLanguage: language,
    async choose(slot) {
      const isOtherEmpty = !drafts[otherSlot(slot)];
      const picked = await picker.pick({
        slot,
        isOtherEmpty,
        nativeLanguage: language,
      });
      setDrafts(before => ({ ...before, ...picked }));
      if (picked?.native) setLanguage(picked.native.language);
    },
    skip(slot) {
      if (picker.refusals[slot]) picker.dismiss(slot);
      else setDrafts({ ...drafts, [slot]: undefined });
    },
    setNativeLanguage: setLanguage,
  };
}
