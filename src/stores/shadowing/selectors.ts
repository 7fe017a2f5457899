import { hasWaveforms, heardTrack } from '../../domain/films/checkVideo';
import type { PhoneSystem } from '../../domain/films/video';
import { lengthOf, type Span } from '../../domain/span';
import type { Speech } from '../../domain/speech/speech';
import { MAX_TAKE_MS, type Take } from '../../domain/takes/take';
import type { FilmClip } from '../../services/media/analyser';
import { selectOpenEntry } from '../openFilm/selectors';
import type { RootState } from '../store';

type NoClip = 'videoMissing' | 'noSound' | 'undecodable' | 'tooLong';
export type Sound = Speech | NoClip | 'loading' | 'failed';

export function clipKey({ trackIndex, startMs, endMs }: FilmClip): string {
  return `${trackIndex}:${startMs}-${endMs}`;
}

export function selectClip(
  state: RootState,
  { startMs, endMs }: Span,
  system: PhoneSystem,
): FilmClip | NoClip {
  const { film, isVideoMissing } = selectOpenEntry(state);
  if (isVideoMissing) return 'videoMissing';
  if (lengthOf({ startMs, endMs }) > MAX_TAKE_MS) return 'tooLong';

  const heard = heardTrack(film.soundTracks, film.audioTrackId, system);
  if (!heard) return 'noSound';
  const trackIndex = film.soundTracks.indexOf(heard);
  if (!hasWaveforms(heard)) return 'undecodable';
  return {
    videoPath: film.videoPath,
    durationMs: film.durationMs,
    trackIndex,
    startMs,
    endMs,
  };
}

export function selectSound(
  state: RootState,
  span: Span,
  system: PhoneSystem,
): Sound {
  const clip = selectClip(state, span, system);
  if (typeof clip === 'string') return clip;
  return state.shadowing.sounds[clipKey(clip)] ?? 'loading';
}

export function selectTake(state: RootState): Take | undefined {
  const { takes, chosenTakeId } = state.shadowing;
  return takes?.find(take => take.id === chosenTakeId) ?? takes?.at(-1);
}

/** Null unless the microphone is on, or its take is still being put away. */
export function selectLivePeaks(state: RootState): number[] | null {
  const { audio, livePeaks } = state.shadowing;
  const isSaving = audio === 'closingMic' && livePeaks.length > 0;
  return audio === 'recording' || isSaving ? livePeaks : null;
}
