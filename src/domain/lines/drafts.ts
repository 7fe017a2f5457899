import { languageOfFileName } from '../languages';
import type { Cue, SubtitleFormat } from '../subtitles/cue';
import { detectNativeLanguage } from '../subtitles/detectLanguage';
import { splitBilingual } from '../subtitles/splitBilingual';
import type { SubtitleSlot } from './tracks';

export interface PickedSubtitles {
  name: string;
  bytes: Uint8Array;
  format: SubtitleFormat;
  cues: Cue[];
  brokenCount: number;
}

/** A subtitle file that has its slot and is not saved yet. */
export interface SubtitleDraft extends PickedSubtitles {
  language: string;
  /** Whether the cues are one language of a file that has both. */
  isFromBilingualFile: boolean;
}

export type Drafts = Partial<Record<SubtitleSlot, SubtitleDraft>>;

export interface Destination {
  slot: SubtitleSlot;
  isOtherEmpty: boolean;
  nativeLanguage: string;
}

export function otherSlot(slot: SubtitleSlot): SubtitleSlot {
  return slot === 'english' ? 'native' : 'english';
}

/** A file fills the slot it was picked for. A bilingual one fills the other too, if that is empty. */
export function fillSlots(
  file: PickedSubtitles,
  { slot, isOtherEmpty, nativeLanguage }: Destination,
): Drafts {
  const named = languageOfFileName(file.name);
  const split = splitBilingual(file.cues);
  if (!split) {
    const language =
      slot === 'english'
        ? 'en'
        : (named ?? detectNativeLanguage(file.cues) ?? nativeLanguage);
    return { [slot]: { ...file, language, isFromBilingualFile: false } };
  }

  const halves = {
    english: {
      ...file,
      cues: split.english,
      language: 'en',
      isFromBilingualFile: true,
    },
    native: {
      ...file,
      cues: split.native,
      language: named ?? split.language ?? nativeLanguage,
      isFromBilingualFile: true,
    },
  };
  return isOtherEmpty ? halves : { [slot]: halves[slot] };
}
