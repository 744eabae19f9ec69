import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NoCameraCard } from "@/components/camera/no-camera-card";
import { useCamera } from "@/components/camera/use-camera";
import { Button } from "@/components/ui/button";
import { useIsOverlayOpen } from "@/components/ui/sheets/overlay";
import { t } from "@/domain/language/words";
import type { Box } from "@/domain/scanning/camera-event";
import { certainSerial } from "@/domain/scanning/plate";
import { likelySerials, type PlateSerial } from "@/domain/scanning/plate-text";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { useAction } from "@/hooks/use-action";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useServices } from "@/hooks/use-services";
import { colors, radius } from "@/theme";

import { CodeCamera } from "./code-camera";
import { PlateSheet } from "./plate-sheet";
import { ScannerBar } from "./scanner-bar";
import { TypeCodeSheet } from "./type-code-sheet";
import { Viewfinder } from "./viewfinder";

interface ScannerProps {
  /** A phone runs one camera preview at a time, so a covered scanner gives its own up. */
  isInFront?: boolean;
  isPaused?: boolean;
  header?: ReactNode;
  hint: string;
  typedCodeAction: string;
  footer?: ReactNode;
  onCode: (code: ScannedCode) => void;
  onClose: () => void;
}

/** A full screen that takes a code in any of three ways: by barcode, by plate or by keyboard. */
export function Scanner({
  isInFront = true,
  isPaused = false,
  header,
  hint,
  typedCodeAction,
  footer,
  onCode,
  onClose,
}: ScannerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { readPlate, locatesBarcodes } = useServices().device;
  const lookUp = useCodeLookup();
  const isOpen = useIsOverlayOpen();
  const camera = useCamera();
  const [frame, setFrame] = useState<Box | null>(null);
  const [zoom, setZoom] = useState(0);
  const [isTyping, setTyping] = useState(false);
  const [serials, setSerials] = useState<PlateSerial[] | null>(null);

  const plate = useAction(async (read: (uri: string) => Promise<string[]>) => {
    const found = likelySerials(await read(await camera.takePhoto()));
    // The user may have left while the plate was being read.
    if (!camera.isStillReady()) return;

    const certain = certainSerial(found, lookUp);
    if (certain) onCode({ text: certain, source: "plate" });
    else setSerials(found);
  });

  function give(code: ScannedCode): void {
    setTyping(false);
    setSerials(null);
    plate.clearProblem();
    onCode(code);
  }

  function startTyping(): void {
    setSerials(null);
    setTyping(true);
  }

  const { state } = camera;
  return (
    <View style={styles.scanner}>
      {isInFront && <StatusBar style="light" />}
      <View
        style={[
          styles.picture,
          { paddingTop: top },
          footer ? styles.aboveFooter : { paddingBottom: bottom },
        ]}
      >
        {isInFront && isOpen && state === "granted" && (
          <CodeCamera
            camera={camera}
            zoom={zoom}
            scanArea={locatesBarcodes ? frame : null}
            isWanted={!isPaused && !isTyping && !plate.isRunning && serials === null}
            isKnown={(text) => lookUp(text).matches.length > 0}
            onCode={give}
          />
        )}
        <ScannerBar camera={camera} onClose={onClose}>
          {header}
        </ScannerBar>
        {state === "granted" || state === "asking" ? (
          <Viewfinder
            hint={
              plate.problem ? t("That didn't work. Read the plate again, or type the code.") : hint
            }
            zoom={zoom}
            onZoom={setZoom}
            onFrame={setFrame}
          >
            {readPlate && state === "granted" && (
              <Button
                label={t("Read a plate")}
                icon="document-scanner"
                variant="onDark"
                loading={plate.isRunning}
                disabled={!camera.isReady}
                onPress={() => plate.run(readPlate)}
              />
            )}
            <Button
              label={t("Type a code")}
              icon="keyboard"
              variant="onDark"
              disabled={plate.isRunning}
              onPress={startTyping}
            />
          </Viewfinder>
        ) : (
          <NoCameraCard
            reason={state}
            advice={{
              notAllowed: t(
                "Toolhand needs the camera to read a tool's barcode or serial plate. Allow it in your settings, or type the code.",
              ),
              failed: t("Close any other app that is using it and try again, or type the code."),
            }}
            onRetry={camera.retry}
          >
            <Button label={t("Type a code")} icon="keyboard" onPress={startTyping} />
          </NoCameraCard>
        )}
      </View>
      {footer}
      <TypeCodeSheet
        visible={isTyping}
        submitLabel={typedCodeAction}
        onSubmit={(text) => give({ text, source: "typed" })}
        onClose={() => setTyping(false)}
      />
      <PlateSheet
        // Another sheet can open while a plate is being read, and iOS shows only one at a time.
        serials={isPaused ? null : serials}
        onPick={(text) => give({ text, source: "plate" })}
        onType={startTyping}
        onClose={() => setSerials(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.dark },
  picture: { flex: 1 },
  // The camera focuses on the middle of its picture, so that must stay inside the frame.
  aboveFooter: { marginBottom: -radius.sheet, paddingBottom: radius.sheet },
});
