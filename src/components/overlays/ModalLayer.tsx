// Phones do not use React Native's `Modal`. On iOS it stays on screen and blocks all input if it
// unmounts beneath another modal, a picker or the share sheet, as it does when the app locks. It
// also lies above the blur that hides the app in the app switcher.
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';

import type { ModalLayerProps } from './modalLayerProps';

/** The open layers by id, frontmost last. */
type Layers = ReadonlyMap<string, ModalLayerProps>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/** Fills the window and renders the `ModalLayer`s among its descendants in front of `children`. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(() => new Map());
  const frontLayer = [...layers.values()].at(-1);

  useEffect(() => {
    if (!frontLayer) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      frontLayer.onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [frontLayer]);

  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.fill}>
        {children}
      </View>
      {/* Stays mounted, because it ignores a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.fill}>
          {[...layers].map(([id, layer]) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={layer !== frontLayer}
              style={StyleSheet.absoluteFill}
            >
              {layer.children}
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </SetLayersContext>
  );
}

/**
 * Renders `children` in the nearest `ModalHost`, one commit later. They read the contexts of the
 * host, not those of the caller.
 */
export function ModalLayer(props: ModalLayerProps): null {
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error('ModalLayer requires a ModalHost ancestor');
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([otherId]) => otherId !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, props));
  }, [id, props, setLayers]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.label);
  }, [props.label]);

  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
