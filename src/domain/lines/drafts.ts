import { languageOfFileName } from '../languages';
import type { Cue, SubtitleFormat } from '../subtitles/cue';
import { findSync } from '../subtitles/findSync';
import { splitBilingual } from '../subtitles/splitBilingual';
import { AS_WRITTEN, isAsWritten } from '../subtitles/timing';
import type { SubtitleFile, SubtitleSlot } from './tracks';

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
  isHalf: boolean;
}

export type Drafts = Partial<Record<SubtitleSlot, SubtitleDraft>>;

export interface Destination {
  slot: SubtitleSlot;
  isOtherEmpty: boolean;
  nativeLanguage: string;
}

export type Match = Pick<SubtitleFile, 'timing' | 'isMatched'>;

export const UNMATCHED: Match = { timing: AS_WRITTEN, isMatched: false };

export function otherSlot(slot: SubtitleSlot): SubtitleSlot {
  return slot === 'english' ? 'native' : 'english';
}

/** A file fills the slot it was picked for. A bilingual one fills the other too, if that is empty. */
export function fillSlots(
  file: PickedSubtitles,
  { slot, isOtherEmpty, nativeLanguage }: Destination,
): Drafts {
  const split = splitBilingual(file.cues);
  if (!split) {
    const language =
      slot === 'english'
        ? 'en'
        : (languageOfFileName(file.name) ?? nativeLanguage);
    return { [slot]: { ...file, language, isHalf: false } };
  }

  const halves = {
    english: { ...file, cues: split.english, language: 'en', isHalf: true },
    native: {
      ...file,
      cues: split.native,
      language: writtenLanguage(split.language, nativeLanguage),
      isHalf: true,
    },
  };
  return isOtherEmpty ? halves : { [slot]: halves[slot] };
}

export function matchToEnglish(native: Cue[], english: Cue[]): Match | null {
  const timing = findSync(native, english);
  return timing && { timing, isMatched: !isAsWritten(timing) };
}

function writtenLanguage(found: string, learnersOwn: string): string {
  if (found !== 'zh') return found;
  return learnersOwn === 'zh-Hant' ? 'zh-Hant' : 'zh-Hans';
}
