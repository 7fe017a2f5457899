import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Line } from '../../domain/lines/lines';
import { lastStartedIndex } from '../../domain/lines/timeline';
import { useDependencies } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { selectPositionMs } from '../../stores/playback/selectors';
import { clamp } from '../../utils/clamp';
import { required } from '../../utils/required';
import { Captions } from '../player/Captions';
import { VideoFrame } from '../player/VideoFrame';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { useTimingPreview } from './useTimingPreview';

/** Starts at the lap's own place, which is where the learner saw the timing go wrong. */
export function TimingPreview({ lines }: { lines: Line[] }): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useDependencies().practicePlayer;
  const lastPositionMs = useAppSelector(selectPositionMs);
  const [wanted, setWanted] = useState(lastStartedIndex(lines, lastPositionMs));
  const index = clamp(wanted, 0, lines.length - 1);
  const line = required(lines[index], 'line to preview');
  const { captions, toggle } = useTimingPreview(line);
  const { english, native } = captions ?? line;

  return (
    <VideoFrame isRounded style={styles.frame}>
      <VideoView />
      <Captions english={english} native={native} />
      <Row gap={0} style={styles.controls}>
        <IconButton
          icon="play-skip-back"
          label={t('lines.previous')}
          isDisabled={index === 0}
          onPress={() => setWanted(index - 1)}
        />
        <IconButton
          icon={captions ? 'pause' : 'play'}
          label={t(captions ? 'player.pause' : 'player.play')}
          onPress={toggle}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('lines.next')}
          isDisabled={index === lines.length - 1}
          onPress={() => setWanted(index + 1)}
        />
      </Row>
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    maxHeight: '32%',
    aspectRatio: 16 / 9,
    marginBottom: 12,
  },
  controls: { position: 'absolute', top: 4, right: 4 },
});
