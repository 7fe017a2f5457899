import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Padding = Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;

const LEAST_TOP = 12;
const LEAST_BOTTOM = 12;

/** Padding that clears the notch and the home bar, and leaves some air where there is neither. */
export function usePageInsets(): Padding {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top, LEAST_TOP),
    paddingRight: right,
    paddingBottom: Math.max(bottom, LEAST_BOTTOM),
    paddingLeft: left,
  };
}
