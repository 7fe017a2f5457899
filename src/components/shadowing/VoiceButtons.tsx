import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canPlay } from '../../domain/takes/audioOwner';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useScreenShape } from '../../hooks/useScreenShape';
import { selectIsVideoMissing } from '../../stores/openFilm/selectors';
import {
  playMine,
  playOriginal,
  stopPlaying,
} from '../../stores/shadowing/listening';
import { selectTake } from '../../stores/shadowing/selectors';
import { Row } from '../ui/Row';
import { CaptionedButton } from './CaptionedButton';
import { RecordButton } from './RecordButton';

const PLAY_SIZE = 54;

export function VoiceButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useScreenShape();
  const audio = useAppSelector(state => state.shadowing.audio);
  const hasTake = useAppSelector(state => selectTake(state) !== undefined);
  const isVideoMissing = useAppSelector(selectIsVideoMissing);

  useKeepAwake(audio !== 'nobody');

  return (
    <Row gap={0} style={styles.buttons}>
      <CaptionedButton
        tone="gold"
        size={PLAY_SIZE}
        icon={audio === 'original' ? 'pause' : 'play'}
        label={t('shadowing.playOriginal')}
        isOn={audio === 'original'}
        isDisabled={!canPlay(audio) || isVideoMissing}
        onPress={() =>
          dispatch(audio === 'original' ? stopPlaying() : playOriginal())
        }
      />
      <RecordButton size={isShort ? 68 : 78} />
      <CaptionedButton
        tone="violet"
        size={PLAY_SIZE}
        icon={audio === 'mine' ? 'pause' : 'play'}
        label={t('shadowing.playMine')}
        isOn={audio === 'mine'}
        isDisabled={!canPlay(audio) || !hasTake}
        onPress={() => dispatch(audio === 'mine' ? stopPlaying() : playMine())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'flex-end', justifyContent: 'center' },
});
