import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '../../core/routes';
import { useDevice } from '../../hooks/services';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { Orientation } from '../../services/device/Device';

export interface FullScreen {
  isAllowed: boolean;
  isOn: boolean;
  toggle(): void;
}

/** A phone is full screen on its side, by turning or by the button. A tablet only by the button. */
export function useFullScreen(isAllowed: boolean): FullScreen {
  const device = useDevice();
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const { isTablet, isLandscape } = useScreenShape();
  const [asked, setAsked] = useState<Orientation>('free');
  const mayTurn = useIsFocused() && isAllowed;
  const isOn = mayTurn && (asked === 'landscape' || (isLandscape && !isTablet));

  useEffect(() => {
    if (mayTurn) device.setOrientation(asked);
  }, [device, asked, mayTurn]);

  useEffect(() => {
    if (mayTurn) return () => device.setOrientation('upright');
  }, [device, mayTurn]);

  // On Android, hiding both bars is what makes them hide again after a swipe.
  useEffect(
    () =>
      navigation.setOptions({
        statusBarHidden: isOn,
        navigationBarHidden: isOn,
      }),
    [navigation, isOn],
  );

  // Unlocking sooner would send a phone that is still on its side back to full screen.
  useEffect(() => {
    if (asked === 'upright' && !isTablet)
      return device.onHeldUpright(() => setAsked('free'));
  }, [device, asked, isTablet]);

  return {
    isAllowed,
    isOn,
    toggle: () => setAsked(isOn ? 'upright' : 'landscape'),
  };
}
