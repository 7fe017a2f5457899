import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  type Destination,
  type Drafts,
  fillSlots,
} from '../../domain/lines/drafts';
import { SUBTITLE_SLOTS, type SubtitleSlot } from '../../domain/lines/tracks';
import { useAppDispatch } from '../../hooks/store';
import {
  pickSubtitles,
  type RefusedSubtitles,
} from '../../stores/library/pickSubtitles';

export interface SubtitlePicker {
  refusals: Partial<Record<SubtitleSlot, RefusedSubtitles>>;
  /** A file on a cloud drive can take a while to arrive. */
  isPicking: boolean;
  /** Resolves to null if the learner cancels or leaves the screen, or the file is refused. */
  pick(destination: Destination): Promise<Drafts | null>;
  dismissRefusal(slot: SubtitleSlot): void;
}

export function useSubtitlePicker(): SubtitlePicker {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [refusals, setRefusals] = useState<SubtitlePicker['refusals']>({});
  const [isPicking, setIsPicking] = useState(false);

  function dismissRefusal(slot: SubtitleSlot): void {
    setRefusals(before => ({ ...before, [slot]: undefined }));
  }

  async function pick(destination: Destination): Promise<Drafts | null> {
    setIsPicking(true);
    const file = await dispatch(pickSubtitles());
    setIsPicking(false);
    if (!file || !navigation.isFocused()) return null;

    if ('problem' in file) {
      setRefusals(before => ({ ...before, [destination.slot]: file }));
      return null;
    }
    const drafts = fillSlots(file, destination);
    SUBTITLE_SLOTS.filter(slot => drafts[slot]).forEach(dismissRefusal);
    return drafts;
  }

  return { refusals, isPicking, pick, dismissRefusal };
}
