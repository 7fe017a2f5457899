import {
  createContext,
  Fragment,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { layout } from '../ui/layout';

type SetLayer = (id: string, layer: ReactElement | null) => void;

export const PortalContext = createContext<SetLayer | null>(null);

/**
 * Draws sheets and dialogs above every screen. They are not native modals,
 * because iOS drops a modal, or the file picker, that opens while another closes.
 */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());
  // The second half of a double tap must not land on whatever has just appeared.
  const layerIds = [...layers.keys()].join();
  const hasJustChanged = useDebouncedValue(layerIds) !== layerIds;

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
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
      {hasJustChanged && (
        <View collapsable={false} style={layout.absoluteFill} />
      )}
    </PortalContext>
  );
}
