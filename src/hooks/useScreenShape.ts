import { useWindowDimensions } from 'react-native';

import { isTabletSize } from '../services/device/Device';

const TALL_PHONE_HEIGHT = 780;

interface ScreenShape {
  isTablet: boolean;
  isLandscape: boolean;
  /** Too little height for everything, at the learner's text size. */
  isShort: boolean;
}

/** Goes by the window, so a tablet's narrow split view lays out as a phone. */
export function useScreenShape(): ScreenShape {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: isTabletSize({ width, height }),
    isLandscape: width > height,
    isShort: height / Math.max(1, fontScale) < TALL_PHONE_HEIGHT,
  };
}
