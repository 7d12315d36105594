import { Overlay as Portal, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { createContext, type ReactNode, use, useCallback, useEffect, useId, useRef, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The second half of a double tap would hit whatever an overlay has just covered or uncovered. */
const TOUCH_DELAY_MS = 300;

interface OverlayState {
  /** The open overlays, from bottom to top. */
  ids: string[];
  changedAtMs: number;
}

const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

const styles = StyleSheet.create({ fill: { flex: 1 } });

function useOverlayStore(): StoreApi<OverlayState> {
  const store = use(OverlayStoreContext);
  if (store === null) {
    throw new Error('OverlayStoreContext is null: render this component inside OverlayHost');
  }
  return store;
}

interface LayerProps {
  /** Undefined for the screens below all overlays. */
  overlayId?: string;
  onEscape?(): void;
  children: ReactNode;
}

// A phone's screen reader does not stay inside a view with aria-modal, so covered layers hide from it.
function Layer({ overlayId, onEscape, children }: LayerProps) {
  const store = useOverlayStore();
  const isCovered = useStore(store, ({ ids }) => ids.at(-1) !== overlayId);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
      onAccessibilityEscape={onEscape}
      onStartShouldSetResponderCapture={() => performance.now() - store.getState().changedAtMs < TOUCH_DELAY_MS}
    >
      {children}
    </View>
  );
}

interface OverlayHostProps {
  children: ReactNode;
}

/** Renders every Overlay above `children`. */
export function OverlayHost({ children }: OverlayHostProps) {
  const [store] = useState(() => createStore<OverlayState>(() => ({ ids: [], changedAtMs: -Infinity })));
  return (
    <OverlayStoreContext value={store}>
      <OverlayProvider>
        <Layer>{children}</Layer>
      </OverlayProvider>
    </OverlayStoreContext>
  );
}

interface OverlayProps {
  /** Announced to screen readers. */
  title: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the app while it is mounted. `children` render in a portal, without the contexts of their screen. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  const store = useOverlayStore();
  const id = useId();

  useEffect(() => {
    const setIds = (ids: string[]) => store.setState({ ids, changedAtMs: performance.now() });
    setIds([...store.getState().ids, id]);
    return () => setIds(store.getState().ids.filter((otherId) => otherId !== id));
  }, [store, id]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  // A handler with a new identity would subscribe to the back button again, ahead of the overlays above this one.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  const handleClose = useCallback(() => latestOnClose.current(), []);

  return (
    <Portal isOpen onRequestClose={handleClose}>
      <Layer overlayId={id} onEscape={handleClose}>
        {children}
      </Layer>
    </Portal>
  );
}

interface ScrimProps {
  onPress(): void;
}

/** Dims what lies below an overlay. */
export function Scrim({ onPress }: ScrimProps) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute top-0 right-0 bottom-0 left-0 bg-scrim"
    />
  );
}
