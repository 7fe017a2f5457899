import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';

import { canPlay } from '../domain/takes/audioOwner';
import { useDevice } from './services';
import { useAppSelector } from './store';

/**
 * Has the screen reader say each new message, since alerts and live regions are
 * silent on iOS. It waits while the microphone is on, which would record it.
 */
export function useAnnouncement(message: string | null): void {
  const device = useDevice();
  const navigation = useContext(NavigationContext);
  const isMicOn = useAppSelector(state => !canPlay(state.shadowing.audio));
  const announced = useRef<string | null>(null);

  useEffect(() => {
    if (isMicOn || message === announced.current) return;
    announced.current = message;
    // Screens beneath the top one stay mounted. A toast belongs to no screen.
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) device.announce(message);
  }, [device, navigation, isMicOn, message]);
}
