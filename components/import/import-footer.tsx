import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { countMarked } from "@/domain/import/merge/plan";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import type { Import } from "./use-import";

function labelFor(added: number, changed: number): string {
  if (added > 0 && changed > 0)
    return t("Add {{added}} and update {{changed}}", { added, changed });
  if (added > 0)
    return t("Import {{count}} tools", { count: added, defaultValue_one: "Import {{count}} tool" });
  if (changed > 0)
    return t("Update {{count}} tools", {
      count: changed,
      defaultValue_one: "Update {{count}} tool",
    });
  return t("Nothing to import");
}

interface ImportFooterProps extends Import {
  /** What the admin must do before the import can start. */
  waitsFor: string | null;
}

export function ImportFooter({
  plan,
  sentCount,
  start,
  waitsFor,
}: ImportFooterProps): ReactElement {
  const { isWide } = useLayout();
  const added = countMarked(plan?.rows ?? [], "new");
  const changed = countMarked(plan?.rows ?? [], "changed");
  const total = added + changed;
  const progress = t("{{done}} of {{count}} tools imported", {
    done: sentCount,
    count: total,
    defaultValue_one: "{{done}} of {{count}} tool imported",
  });
  const isAllIn = total === 0 && Boolean(plan?.rows.length);
  const note = isAllIn
    ? t("The inventory already has everything in this file.")
    : t("Blank cells erase nothing. You can undo this import.");

  return (
    <View style={[styles.footer, isWide && styles.wideFooter]}>
      <View style={[styles.footer, isWide && styles.wideNote]}>
        <Text variant="label" tone="muted">
          {start.isRunning ? progress : (waitsFor ?? note)}
        </Text>
        {start.isRunning && <ProgressBar value={sentCount} max={total} label={progress} />}
        <InlineError message={isAllIn ? null : start.problem?.message} />
      </View>
      <Button
        style={isWide && styles.wideButton}
        label={plan ? labelFor(added, changed) : t("Waiting for the inventory")}
        disabled={total === 0 || waitsFor !== null}
        loading={start.isRunning}
        onPress={() => void start.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  wideFooter: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  wideNote: { flex: 1 },
  wideButton: { minWidth: 280 },
});
