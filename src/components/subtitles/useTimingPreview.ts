import { useEffect, useEffectEvent, useState } from 'react';

import { textAt } from '../../domain/lines/timeline';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { applyTrim } from '../../domain/lines/trim';
import type { Span } from '../../domain/span';
import { useDependencies } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectCues, selectFilm } from '../../stores/openFilm/selectors';
import { toastShown } from '../../stores/toast';

/** Film on either side of the line, so that a subtitle can be seen to come early or late. */
const PADDING = { startMs: -1000, endMs: 1000 };

interface TimingPreview {
  /** The subtitles at the preview's playhead, or null while it is stopped. */
  captions: Record<SubtitleSlot, string> | null;
  toggle(): void;
}

/** Loops a line on the practice player, following it as its timing changes. */
export function useTimingPreview(line: Span): TimingPreview {
  const dispatch = useAppDispatch();
  const { practicePlayer } = useDependencies();
  const film = useAppSelector(selectFilm);
  const cues = useAppSelector(selectCues);
  const [isPlaying, setIsPlaying] = useState(true);
  const [english, setEnglish] = useState('');
  const [native, setNative] = useState('');
  const { startMs, endMs } = applyTrim(line, PADDING, film.durationMs);

  const showCaptions = useEffectEvent((positionMs: number) => {
    setEnglish(textAt(cues.english, positionMs));
    setNative(textAt(cues.native, positionMs));
  });

  useEffect(() => practicePlayer.onPosition(showCaptions), [practicePlayer]);
  useEffect(() => practicePlayer.unload, [practicePlayer]);

  useEffect(() => {
    if (!isPlaying) return practicePlayer.stop();
    let isCurrent = true;
    void practicePlayer
      .play(film, {
        getSpan: () => ({ startMs, endMs }),
        speed: 1,
        repeat: 'loop',
      })
      .catch(() => dispatch(toastShown({ kind: 'playFailed' })))
      .then(() => isCurrent && setIsPlaying(false));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, practicePlayer, film, isPlaying, startMs, endMs]);

  return {
    captions: isPlaying ? { english, native } : null,
    toggle: () => setIsPlaying(!isPlaying),
  };
}
