import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useReducer,
  useState,
} from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { layout } from '../ui/layout';
import { BlockTapsContext } from '../ui/Touchable';

type SetLayer = (id: string, layer: ReactElement | null) => void;

export const PortalContext = createContext<SetLayer | null>(null);

/**
 * Draws sheets and dialogs above every screen. They are not native modals,
 * because iOS drops a modal, or the file picker, that opens while another closes.
 */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());
  const [blockCount, blockTaps] = useReducer((count: number) => count + 1, 0);

  // Taps are blocked on request, and whenever a layer comes or goes.
  const change = [blockCount, ...layers.keys()].join();
  const areTapsBlocked = useDebouncedValue(change) !== change;

  const setLayer = useCallback<SetLayer>((id, layer) => {
    setLayers(before => {
      const after = new Map(before);
      if (layer) after.set(id, layer);
      else after.delete(id);
      return after;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      <View
        collapsable={false}
        aria-hidden={layers.size > 0}
        style={layout.fill}
      >
        <BlockTapsContext value={blockTaps}>{children}</BlockTapsContext>
      </View>
      {[...layers].map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
      {areTapsBlocked && (
        <View
          testID="tap-blocker"
          collapsable={false}
          style={layout.absoluteFill}
        />
      )}
    </PortalContext>
  );
}
