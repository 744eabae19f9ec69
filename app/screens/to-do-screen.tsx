import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { FirstLoadCard } from "@/components/inventory/first-load-card";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SectionCard } from "@/components/to-do/section-card";
import { useSharedToDo } from "@/components/to-do/shared-to-do";
import { ToDoHero } from "@/components/to-do/to-do-hero";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";
import type { SectionName } from "@/domain/to-do/sections";
import type { ToDoSection } from "@/domain/to-do/to-do";
import { useCompanyView } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

/** A section keeps its column, because moving it would close a sheet that one of its rows has open. */
const RIGHT_COLUMN: SectionName[] = ["yourRequests", "overdue", "due", "notReceived", "comingUp"];

/** About half a phone's screen. The page opens with these, and draws the others straight afterwards. */
const OPENING_ROWS = 4;

function openingOf(sections: readonly ToDoSection[]): ToDoSection[] {
  const opening = sections.flatMap(({ rows }) => rows).slice(0, OPENING_ROWS);
  return sections
    .map(({ name }) => ({ name, rows: opening.filter(({ section }) => section === name) }))
    .filter(({ rows }) => rows.length > 0);
}

export function ToDoScreen(): ReactElement {
  const { isWide } = useLayout();
  const toDo = useSharedToDo();
  const sections = toDo ?? [];
  // At a desk, a column that came late would move the other.
  const hasOpened = useDeferredValue(true, isWide);
  const isComplete = useCompanyView((view) => view.isComplete);
  const loadedCount = useCompanyView((view) => view.company.activeToolCount);
  const listsRefusedWork = sections.some(({ name }) => name === "notSent");

  const isOnRight = ({ name }: ToDoSection): boolean => isWide && RIGHT_COLUMN.includes(name);
  const drawn = hasOpened ? sections : openingOf(sections);
  const columns = [drawn.filter((section) => !isOnRight(section)), drawn.filter(isOnRight)];

  return (
    <Screen hero width="grid">
      <ToDoHero sections={sections} />
      {!listsRefusedWork && <SyncBanner />}
      {!isComplete && <FirstLoadCard loadedCount={loadedCount} />}
      {isComplete && toDo?.length === 0 && (
        <EmptyState
          illustration="allDone"
          title={t("All caught up")}
          text={t("Hand-overs to confirm, problems and what is due show up here.")}
        />
      )}
      <View style={styles.columns}>
        {columns.map(
          (column, position) =>
            column.length > 0 && (
              <View key={position} style={styles.column}>
                {column.map((section) => (
                  <SectionCard key={section.name} section={section} />
                ))}
              </View>
            ),
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.lg },
  column: { flex: 1, gap: spacing.lg },
});
