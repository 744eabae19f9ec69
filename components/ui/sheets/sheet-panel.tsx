import BottomSheet, { BottomSheetView, useBottomSheetGestureHandlers } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/use-layout";
import { colors, radius, shadows, spacing, widths } from "@/theme";

import { useIsOverlayOpen } from "./overlay";

const SLIDE = { duration: 240 };

/** Never 0: when the keyboard opens, the library does not move a sheet that fills its container. */
const GAP_ABOVE = spacing.xxl;

interface SheetPanelProps {
  canClose: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A backdrop, with a bottom sheet on a phone and a centred dialog on anything wider. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();

  /** People tap outside a field to put the keyboard away, and closing would drop what they typed. */
  function onBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else props.onClose();
  }

  return (
    // The bottom sheet's own keyboard handling needs its own text input, which a dialog can't hold.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.backdrop}
    >
      <View style={[styles.room, { marginTop: top }]}>
        {isTablet ? (
          <View style={styles.dialog}>{props.children}</View>
        ) : (
          <BottomPanel {...props} />
        )}
      </View>
      {/* After the panel, so that a browser's first focus lands in the sheet. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onBackdropPress}
        style={StyleSheet.absoluteFill}
      />
    </KeyboardAvoidingView>
  );
}

function BottomPanel({ canClose, onClose, children }: SheetPanelProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isOpen = useIsOverlayOpen();
  const sheet = useRef<BottomSheet>(null);
  const [maxHeight, setMaxHeight] = useState<number>();

  useEffect(() => {
    if (isOpen) sheet.current?.expand();
    else sheet.current?.close();
  }, [isOpen]);

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setMaxHeight(nativeEvent.layout.height - GAP_ABOVE)}
    >
      <BottomSheet
        ref={sheet}
        // An attached sheet is clipped by its container, which a browser scrolls to reach the focus.
        detached
        // Otherwise a screen reader takes the whole sheet for one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        enableContentPanningGesture={false}
        enablePanDownToClose={canClose}
        backgroundComponent={Background}
        handleComponent={null}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetView style={{ maxHeight, paddingTop: spacing.md, paddingBottom: bottom }}>
          <Grip />
          {children}
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function Background(): ReactElement {
  return <View style={styles.background} />;
}

/** Lies over the title, short of the close button. The library's own handle would take a row. */
function Grip(): ReactElement {
  const { handlePanGestureHandler: handler } = useBottomSheetGestureHandlers();
  const drag = Gesture.Pan()
    .onStart(handler.handleOnStart)
    .onChange(handler.handleOnChange)
    .onEnd(handler.handleOnEnd)
    .onFinalize(handler.handleOnFinalize);

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.grip}>
        <View style={styles.grabber} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  room: { zIndex: 1, flex: 1, justifyContent: "center", pointerEvents: "box-none" },
  dialog: {
    flexShrink: 1,
    alignSelf: "center",
    width: widths.dialog,
    marginVertical: spacing.xxl,
    paddingTop: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  background: {
    ...StyleSheet.absoluteFill,
    // Reaches below the screen, so that pulling the sheet up shows no gap.
    bottom: -400,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 64,
    right: 64,
    height: 56,
    alignItems: "center",
    paddingTop: spacing.sm,
  },
  grabber: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
});
