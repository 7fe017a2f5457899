import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Line } from '../../domain/lines/lines';
import { nearestSpan, textAt } from '../../domain/lines/timeline';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import type { Span } from '../../domain/span';
import { useDependencies } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectCues,
  selectFilm,
  selectIsVideoMissing,
} from '../../stores/openFilm/selectors';
import { selectPositionMs } from '../../stores/playback/selectors';
import { toastShown } from '../../stores/toast';
import { logError } from '../../utils/logError';
import { Captions } from '../player/Captions';
import { VideoFrame } from '../player/VideoFrame';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** Late subtitles come after their words, so the search for a line starts well before it. */
const SEARCH_LEAD_MS = 10_000;
/** Enough to see whether the subtitle comes early or late. */
const CHECK_LEAD_MS = 1000;

export interface Preview {
  /** The line that the learner is listening for. */
  line: Line;
  /** Null while the preview is paused. */
  readPositionMs(): number | null;
}

interface Props {
  lines: Line[];
  children(preview: Preview | null): ReactElement;
}

/** Plays on from before a line, and again whenever the line's timing changes. */
export function TimingPreview({ lines, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useDependencies().practicePlayer;
  const isVideoMissing = useAppSelector(selectIsVideoMissing);
  // The lap's position is where the learner saw the timing go wrong.
  const lapMs = useAppSelector(selectPositionMs);
  const [chosen, setChosen] = useState(() => nearestSpan(lines, lapMs));
  const [rewindCount, setRewindCount] = useState(0);

  const index = Math.max(
    0,
    lines.findIndex(({ id }) => id === chosen?.id),
  );
  const line = isVideoMissing ? undefined : lines[index];
  const wasMoved = line?.id === chosen?.id && line?.startMs !== chosen?.startMs;
  const leadMs = wasMoved ? CHECK_LEAD_MS : SEARCH_LEAD_MS * (1 + rewindCount);
  const playback = usePreviewPlayback(
    line && Math.max(0, line.startMs - leadMs),
  );

  function choose(next: Line | undefined, rewinds = 0): void {
    setChosen(next);
    setRewindCount(rewinds);
  }

  return (
    <>
      {line && (
        <VideoFrame isRounded style={styles.frame}>
          <VideoView />
          <Captions
            {...(playback.captions ?? {
              english: line.english,
              native: line.native,
            })}
          />
          <Row gap={0} style={styles.controls}>
            <IconButton
              icon="play-skip-back"
              label={t('lines.previous')}
              isDisabled={index === 0}
              onPress={() => choose(lines[index - 1])}
            />
            <IconButton
              icon="play-back"
              label={t('player.rewind')}
              onPress={() => choose(line, wasMoved ? 0 : rewindCount + 1)}
            />
            <IconButton
              icon={playback.captions ? 'pause' : 'play'}
              label={t(playback.captions ? 'player.pause' : 'player.play')}
              onPress={playback.toggle}
            />
            <IconButton
              icon="play-skip-forward"
              label={t('lines.next')}
              isDisabled={index === lines.length - 1}
              onPress={() => choose(lines[index + 1])}
            />
          </Row>
        </VideoFrame>
      )}
      {children(
        line ? { line, readPositionMs: playback.readPositionMs } : null,
      )}
    </>
  );
}

interface PreviewPlayback extends Pick<Preview, 'readPositionMs'> {
  /** The subtitles at the playhead, or null while it is paused. */
  captions: Record<SubtitleSlot, string> | null;
  toggle(): void;
}

function usePreviewPlayback(startMs: number | undefined): PreviewPlayback {
  const dispatch = useAppDispatch();
  const { practicePlayer } = useDependencies();
  const film = useAppSelector(selectFilm);
  const cues = useAppSelector(selectCues);
  const positionMs = useRef<number | null>(null);
  const [isPlaying, setIsPlaying] = useState(true);
  const [english, setEnglish] = useState('');
  const [native, setNative] = useState('');

  const handlePosition = useEffectEvent((ms: number) => {
    positionMs.current = ms;
    setEnglish(textAt(cues.english, ms));
    setNative(textAt(cues.native, ms));
  });

  const playFrom = useEffectEvent(async (fromMs: number) => {
    const getSpan = (): Span => ({ startMs: fromMs, endMs: film.durationMs });
    try {
      await practicePlayer.play(film, { getSpan, speed: 1, repeat: 'once' });
    } catch (error) {
      logError('Playing the preview', error);
      dispatch(toastShown({ kind: 'playFailed' }));
    }
  });

  useEffect(() => practicePlayer.onPosition(handlePosition), [practicePlayer]);
  useEffect(() => practicePlayer.unload, [practicePlayer]);

  useEffect(() => {
    positionMs.current = null;
    if (!isPlaying || startMs === undefined) return practicePlayer.stop();

    let isCurrent = true;
    void playFrom(startMs).then(() => isCurrent && setIsPlaying(false));
    return () => {
      isCurrent = false;
    };
  }, [practicePlayer, isPlaying, startMs]);

  return {
    captions: isPlaying ? { english, native } : null,
    toggle: () => setIsPlaying(!isPlaying),
    readPositionMs: () => positionMs.current,
  };
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    maxHeight: '30%',
    aspectRatio: 16 / 9,
    marginBottom: 12,
  },
  controls: { position: 'absolute', top: 4, right: 4 },
});
