import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenColumnContext } from "@/components/ui/layout/screen-column";
import { Pill } from "@/components/ui/pill";
import { t } from "@/domain/language/words";
import type { Action } from "@/hooks/use-action";
import { useConnection } from "@/hooks/use-connection";
import { spacing } from "@/theme";

import { ActivityHero } from "./activity-hero";

const CONNECTION_PILLS = {
  online: { label: () => t("Live"), tone: "green" },
  connecting: { label: () => t("Connecting"), tone: "grey" },
  offline: { label: () => t("Offline"), tone: "amber" },
} as const;

interface OfficeDeskProps {
  now: number;
  filters: ReactNode;
  exportCsv: Action<[]>;
  /** The feed. */
  children: ReactNode;
}

/** Activity in a wide window: the feed scrolls under its filters. */
export function OfficeDesk({ now, filters, exportCsv, children }: OfficeDeskProps): ReactElement {
  const connectionPill = CONNECTION_PILLS[useConnection()];
  return (
    <Screen hero body="fixed" width="grid">
      <View style={styles.page}>
        <ActivityHero now={now} />
        <SyncBanner />
        <View style={styles.toolbar}>
          <View style={styles.fill}>{filters}</View>
          <View>
            <Pill label={connectionPill.label()} tone={connectionPill.tone} />
          </View>
          <Button
            label={t("Export CSV")}
            icon="file-download"
            variant="tinted"
            size="medium"
            loading={exportCsv.isRunning}
            onPress={() => void exportCsv.run()}
          />
        </View>

        <View style={styles.fill}>
          <ScreenColumnContext value={styles.feed}>{children}</ScreenColumnContext>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.md, padding: spacing.xxl, paddingBottom: 0 },
  fill: { flex: 1 },
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  feed: { paddingBottom: spacing.xxl },
});
