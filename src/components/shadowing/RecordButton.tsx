import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isRecording } from '../../domain/takes/audioOwner';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  startRecording,
  stopRecording,
} from '../../stores/shadowing/recording';
import { recordHeld } from '../../stores/shadowing/slice';
import { CaptionedButton } from './CaptionedButton';

/** Starts as the finger lands. A hold ends as it lifts, and a tap leaves it running. */
export function RecordButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => isRecording(state.shadowing.audio));
  const press = useRef<'none' | 'starting' | 'held' | 'stopping'>('none');

  function onPressIn(): void {
    press.current = isOn ? 'stopping' : 'starting';
    if (!isOn) void dispatch(startRecording());
  }

  function onPress(): void {
    // A screen reader's press comes with no press-in.
    if (press.current === 'none') onPressIn();
    if (press.current === 'stopping') void dispatch(stopRecording());
    press.current = 'none';
  }

  function onLongPress(): void {
    if (press.current !== 'starting') return onPress();
    press.current = 'held';
    dispatch(recordHeld());
  }

  function onPressOut(): void {
    if (press.current !== 'held') return;
    press.current = 'none';
    void dispatch(stopRecording());
  }

  return (
    <CaptionedButton
      tone="record"
      size={size}
      icon={isOn ? 'stop' : 'mic'}
      label={t(isOn ? 'shadowing.stop' : 'shadowing.record')}
      onPressIn={onPressIn}
      onPress={onPress}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
    />
  );
}
