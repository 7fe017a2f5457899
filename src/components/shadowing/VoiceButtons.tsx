import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canPlay, isRecording } from '../../domain/takes/audioOwner';
import { useDevice } from '../../hooks/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useScreenShape } from '../../hooks/useScreenShape';
import { selectIsVideoMissing } from '../../stores/openFilm/selectors';
import {
  playMine,
  playOriginal,
  stopPlaying,
} from '../../stores/shadowing/listening';
import {
  finishRecording,
  startRecording,
} from '../../stores/shadowing/recording';
import { selectAudioOwner } from '../../stores/shadowing/selectors';
import { recordHeld } from '../../stores/shadowing/slice';
import { IconButton } from '../ui/IconButton';
import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const PLAY_SIZE = 54;
/** A press this soon after Stop is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;

interface Props {
  hasTake: boolean;
  /** Undefined where there is no line to go to. */
  onPrevious?(): void;
  onNext?(): void;
}

export function VoiceButtons({
  hasTake,
  onPrevious,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const audio = useAppSelector(selectAudioOwner);
  const isVideoMissing = useAppSelector(selectIsVideoMissing);
  const isBusy = !canPlay(audio);

  useKeepAwake(audio !== 'nobody');

  return (
    <Row isSpread gap={0}>
      <IconButton
        icon="play-skip-back"
        label={t('lines.previous')}
        isDisabled={isBusy || !onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Row gap={0} style={styles.middle}>
        <CaptionedButton
          tone="gold"
          size={PLAY_SIZE}
          icon={audio === 'original' ? 'pause' : 'play'}
          label={t('shadowing.playOriginal')}
          isOn={audio === 'original'}
          isDisabled={isBusy || isVideoMissing}
          onPress={() =>
            dispatch(audio === 'original' ? stopPlaying() : playOriginal())
          }
        />
        <RecordButton />
        <CaptionedButton
          tone="violet"
          size={PLAY_SIZE}
          icon={audio === 'mine' ? 'pause' : 'play'}
          label={t('shadowing.playMine')}
          isOn={audio === 'mine'}
          isDisabled={isBusy || !hasTake}
          onPress={() =>
            dispatch(audio === 'mine' ? stopPlaying() : playMine())
          }
        />
      </Row>
      <IconButton
        icon="play-skip-forward"
        label={t('lines.next')}
        isDisabled={isBusy || !onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}

/** Starts as the finger lands. A hold ends as it lifts, and a tap leaves it running. */
function RecordButton(): ReactElement {
  const { t } = useTranslation();
  const { nowMs } = useDevice();
  const { isShort } = useScreenShape();
  const dispatch = useAppDispatch();
  const isOn = isRecording(useAppSelector(selectAudioOwner));
  const press = useRef<'none' | 'starting' | 'held' | 'stopping'>('none');
  const stoppedAtMs = useRef(-Infinity);

  function stop(): void {
    press.current = 'none';
    stoppedAtMs.current = nowMs();
    void dispatch(finishRecording());
  }

  function onPressIn(): void {
    const isStop = isOn || nowMs() - stoppedAtMs.current < DOUBLE_TAP_MS;
    press.current = isStop ? 'stopping' : 'starting';
    if (!isStop) void dispatch(startRecording());
  }

  function onPress(): void {
    // A screen reader's press comes with no press-in.
    if (press.current === 'none') onPressIn();
    if (press.current === 'stopping') stop();
    press.current = 'none';
  }

  function onLongPress(): void {
    if (press.current !== 'starting') return onPress();
    press.current = 'held';
    dispatch(recordHeld());
  }

  return (
    <CaptionedButton
      tone="record"
      size={isShort ? 66 : 76}
      icon={isOn ? 'stop' : 'mic'}
      label={t(isOn ? 'shadowing.stop' : 'shadowing.record')}
      onPressIn={onPressIn}
      onPress={onPress}
      onLongPress={onLongPress}
      onPressOut={() => press.current === 'held' && stop()}
    />
  );
}

function CaptionedButton(props: RoundButtonProps): ReactElement {
  return (
    <View style={styles.column}>
      <RoundButton {...props} />
      <Text
        type="control"
        colour="quiet"
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-hidden
        style={[styles.caption, props.isDisabled && styles.disabled]}
      >
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, maxWidth: 330, alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  // A caption may reach a little past its column, since the longer ones have room beside them.
  caption: { fontSize: 12, maxWidth: '125%' },
  disabled: { opacity: 0.4 },
});
