import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Padding = Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;

const MIN_TOP = 12;
const MIN_BOTTOM = 12;

/** Padding that clears the notch and the home bar, and leaves some air where there is neither. */
export function usePageInsets(): Padding {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top, MIN_TOP),
    paddingRight: right,
    paddingBottom: Math.max(bottom, MIN_BOTTOM),
    paddingLeft: left,
  };
}
