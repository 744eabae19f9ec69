import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { useServices } from "@/hooks/use-services";
import { spacing, widths } from "@/theme";

const NOT_ALLOWED = {
  title: "The camera is off",
  text: "Toolhand needs the camera to read a tool's barcode or serial plate. Allow it in your settings, or type the code.",
};

const FAILED = {
  title: "The camera won't start",
  text: "Close any other app that is using it and try again, or type the code.",
};

export type NoCameraReason = "denied" | "blocked" | "failed";

interface NoCameraCardProps {
  reason: NoCameraReason;
  onRetry: () => void;
  onType: () => void;
}

export function NoCameraCard({ reason, onRetry, onType }: NoCameraCardProps): ReactElement {
  const { openSettings } = useServices().device;
  const hasFailed = reason === "failed";

  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.stage}>
      <Card style={styles.card}>
        <EmptyState compact illustration="cameraDenied" {...(hasFailed ? FAILED : NOT_ALLOWED)}>
          <Button label="Type a code" icon="keyboard" onPress={onType} />
          {!hasFailed && openSettings && (
            <Button label="Open Settings" variant="tinted" size="medium" onPress={openSettings} />
          )}
          {reason !== "blocked" && (
            <Button label="Try again" variant="neutral" size="medium" onPress={onRetry} />
          )}
        </EmptyState>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  card: { width: "100%", maxWidth: widths.dialog, paddingHorizontal: 0 },
});
