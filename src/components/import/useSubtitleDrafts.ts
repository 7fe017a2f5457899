import { useState } from 'react';

import { type Drafts, otherSlot } from '../../domain/lines/drafts';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { useAppSelector } from '../../hooks/store';
import {
  type SubtitlePicker,
  useSubtitlePicker,
} from '../subtitles/useSubtitlePicker';

export interface SubtitleDrafts extends SubtitlePicker {
  drafts: Drafts;
  nativeLanguage: string;
  choose(slot: SubtitleSlot): Promise<void>;
  remove(slot: SubtitleSlot): void;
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
    ...picker,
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
    remove: slot => setDrafts({ ...drafts, [slot]: undefined }),
    setNativeLanguage: setLanguage,
  };
}
