import { LANGUAGES } from '../languages';

const UNDETERMINED = 'und';

export interface AudioTrack {
  /**
   * The language and the track's place among those of that language, as in
   * `en:2`. iOS gives tracks no id and hides some, so neither a native id nor
   * an index would name the same track in the file and on both platforms.
   */
  id: string;
  language: string | null;
  /** Whether the file marks it as the one to play. */
  isDefault?: boolean;
}

/** Gives each track its id, and its language as a bare tag such as `en`. */
export function identifyTracks<Track extends { language: string | null }>(
  tracks: Track[],
): (Track & AudioTrack)[] {
  const countByLanguage = new Map<string | null, number>();

  return tracks.map(track => {
    const language = bareLanguage(track.language);
    const place = (countByLanguage.get(language) ?? 0) + 1;
    countByLanguage.set(language, place);
    return { ...track, language, id: `${language ?? UNDETERMINED}:${place}` };
  });
}

/** The learner's choice, or else English, with the file's default track before the others. */
export function chooseTrack<Track extends AudioTrack>(
  tracks: Track[],
  chosenId: string | null,
): Track | undefined {
  const english = tracks.filter(track => track.language === 'en');
  const candidates = english.length > 0 ? english : tracks;
  return (
    tracks.find(track => track.id === chosenId) ??
    candidates.find(track => track.isDefault) ??
    candidates[0]
  );
}

function bareLanguage(label: string | null): string | null {
  const code = label?.toLowerCase().split(/[-_]/)[0];
  if (!code || code === UNDETERMINED) return null;
  return (
    LANGUAGES.find(({ trackCodes }) => trackCodes.includes(code))?.tag ?? code
  );
}
