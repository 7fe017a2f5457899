import { useState } from 'react';

import {
  fillSlots,
  type Destination,
  type Drafts,
} from '../../domain/lines/drafts';
import { SUBTITLE_SLOTS, type SubtitleSlot } from '../../domain/lines/tracks';
import { useAppDispatch } from '../../hooks/store';
import {
  pickSubtitles,
  type RefusedSubtitles,
} from '../../stores/library/pickSubtitles';

export type Refusals = Partial<Record<SubtitleSlot, RefusedSubtitles>>;

interface SubtitlePicker {
  refusals: Refusals;
  /** Resolves to null if the learner cancels or the file is refused. */
  pick(destination: Destination): Promise<Drafts | null>;
  dismiss(slot: SubtitleSlot): void;
}

export function useSubtitlePicker(): SubtitlePicker {
  const dispatch = useAppDispatch();
  const [refusals, setRefusals] = useState<Refusals>({});

  function dismiss(slot: SubtitleSlot): void {
    setRefusals(before => ({ ...before, [slot]: undefined }));
  }

  async function pick(destination: Destination): Promise<Drafts | null> {
    const file = await dispatch(pickSubtitles());
    if (!file) return null;
    if ('problem' in file) {
      setRefusals(before => ({ ...before, [destination.slot]: file }));
      return null;
    }
    const drafts = fillSlots(file, destination);
    SUBTITLE_SLOTS.filter(slot => drafts[slot]).forEach(dismiss);
    return drafts;
  }

  return { refusals, pick, dismiss };
}
