import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { t } from "@/domain/language/words";
import { useServices } from "@/hooks/use-services";
import { spacing, widths } from "@/theme";

import type { NoCameraReason } from "./use-camera";

interface NoCameraCardProps {
  reason: NoCameraReason;
  /** What to do next, in each case. */
  advice: { notAllowed: string; failed: string };
  onRetry: () => void;
  /** A button for going on without the camera. */
  children?: ReactNode;
}

export function NoCameraCard({
  reason,
  advice,
  onRetry,
  children,
}: NoCameraCardProps): ReactElement {
  const { openSettings } = useServices().device;
  const hasFailed = reason === "failed";

  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.stage}>
      <Card style={styles.card}>
        <EmptyState
          compact
          illustration="cameraDenied"
          title={hasFailed ? t("The camera won't start") : t("The camera is off")}
          text={hasFailed ? advice.failed : advice.notAllowed}
        >
          {children}
          {!hasFailed && openSettings && (
            <Button
              label={t("Open Settings")}
              variant="tinted"
              size="medium"
              onPress={openSettings}
            />
          )}
          {reason !== "blocked" && (
            <Button label={t("Try again")} variant="neutral" size="medium" onPress={onRetry} />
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
