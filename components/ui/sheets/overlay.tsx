import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, useStore, type StoreApi } from "zustand";

import { useIsScreenInFront } from "./use-is-screen-in-front";

const FADE = { duration: 160 };

/** The overlays that are on screen, by id. */
type Shown = Record<string, "open" | "closing">;

/** What an overlay opens on: the app, or another overlay. */
interface Host {
  isOpen: boolean;
  overlays: StoreApi<Shown>;
}

const createOverlays = (): StoreApi<Shown> => createStore<Shown>(() => ({}));

const HostContext = createContext<Host>({ isOpen: true, overlays: createOverlays() });

const isEmpty = (shown: Shown): boolean => Object.keys(shown).length === 0;

/**
 * iOS drops a modal that is presented while its host has another. The other platforms stack them,
 * but one that is closing would take the focus from the new one.
 */
function hasRoom(shown: Shown): boolean {
  return Platform.OS === "ios" ? isEmpty(shown) : !Object.values(shown).includes("closing");
}

/** False while the overlay around the caller fades out. */
export function useIsOverlayOpen(): boolean {
  return use(HostContext).isOpen;
}

interface OverlayProps {
  visible: boolean;
  label: string;
  /** Android's back button, Escape, VoiceOver's escape gesture, or a move to another screen. */
  onClose: () => void;
  /** It is gone, so iOS can now present a camera, a file picker or a share sheet. */
  onClosed?: () => void;
  children: ReactNode;
}

/** A clear window over the whole screen, which keeps the focus and screen readers inside it. */
export function Overlay({ visible, ...overlay }: OverlayProps): ReactElement | null {
  const isHostOpen = useIsOverlayOpen();
  const isScreenInFront = useIsScreenInFront();
  const isOpen = visible && isHostOpen && isScreenInFront;
  const { hasPlace, leavePlace } = usePlaceOnHost(isOpen);

  // A keyboard that was already open would cover the overlay, and its own must leave with it.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  const onScreenLeft = useEffectEvent(() => visible && overlay.onClose());
  useEffect(() => {
    if (!isScreenInFront) onScreenLeft();
  }, [isScreenInFront]);

  return hasPlace ? <FadingModal {...overlay} visible={isOpen} onGone={leavePlace} /> : null;
}

/** Takes a place on the host as soon as there is room, and holds it until told to leave. */
function usePlaceOnHost(isOpen: boolean): { hasPlace: boolean; leavePlace: () => void } {
  const id = useId();
  const { overlays } = use(HostContext);
  const hasPlace = useStore(overlays, (shown) => id in shown);
  const mayTakePlace = useStore(overlays, (shown) => isOpen && !(id in shown) && hasRoom(shown));

  // A layout effect, so that an overlay opened by the same press finds this one already closing.
  useLayoutEffect(() => {
    if (hasPlace) overlays.setState({ [id]: isOpen ? "open" : "closing" });
  }, [hasPlace, isOpen, overlays, id]);

  useEffect(() => {
    if (mayTakePlace && hasRoom(overlays.getState())) overlays.setState({ [id]: "open" });
  }, [mayTakePlace, overlays, id]);

  function leavePlace(): void {
    const others = Object.entries(overlays.getState()).filter(([otherId]) => otherId !== id);
    overlays.setState(Object.fromEntries(others), true);
  }
  const onUnmount = useEffectEvent(leavePlace);
  useEffect(() => () => onUnmount(), []);

  return { hasPlace, leavePlace };
}

function FadingModal({
  visible,
  label,
  onClose,
  onClosed,
  onGone,
  children,
}: OverlayProps & { onGone: () => void }): ReactElement {
  // Screens often clear what an overlay shows as they close it, so it leaves with its last content.
  const [content, setContent] = useState(children);
  if (visible && content !== children) setContent(children);

  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const [hasFadedOut, setFadedOut] = useState(false);
  useEffect(() => {
    opacity.set(
      withTiming(visible ? 1 : 0, FADE, (isFinished) => {
        if (isFinished && !visible) scheduleOnRN(setFadedOut, true);
      }),
    );
  }, [opacity, visible]);

  // Told to dismiss a modal that has another on top, iOS dismisses that one and keeps the first.
  const [overlays] = useState(createOverlays);
  const isDismissing = useStore(overlays, (shown) => hasFadedOut && isEmpty(shown));

  // Android never calls `onDismiss`, and nor does iOS for a modal that it did not show.
  const [expectsOnDismiss, setExpectsOnDismiss] = useState(false);
  useEffect(() => {
    if (isDismissing && !expectsOnDismiss) onGone();
  }, [isDismissing, expectsOnDismiss, onGone]);

  const onUnmount = useEffectEvent(() => onClosed?.());
  useEffect(() => () => onUnmount(), []);

  return (
    <Modal
      visible={!isDismissing}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setExpectsOnDismiss(Platform.OS !== "android")}
      onDismiss={onGone}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <Animated.View style={[styles.fill, fade]}>
          <HostContext value={{ isOpen: visible, overlays }}>{content}</HostContext>
        </Animated.View>
        {/* Takes the presses while it fades out, so that a double tap acts once. */}
        {!visible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
