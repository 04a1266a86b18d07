import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

/** Sets the content of the layer `layerId`. Null content removes the layer. */
type SetLayer = (layerId: string, content: ReactElement | null) => void;

export const PortalContext = createContext<SetLayer | null>(null);

/**
 * Draws overlays above `children`, and hides everything under the top one from screen readers.
 *
 * React Native's Modal is not used: on iOS it cannot open while another Modal or a system picker
 * is closing, and it covers the toasts.
 */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());

  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers);
      if (content) {
        nextLayers.set(layerId, content);
      } else {
        nextLayers.delete(layerId);
      }
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      <View aria-hidden={layers.size > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}
