import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { CategoryRow } from "@/components/categories/category-row";
import { DeleteCategorySheet } from "@/components/categories/delete-category-sheet";
import { CategoryScheduleSheet } from "@/components/due/schedule-sheets";
import { MergeSheet } from "@/components/merging/merge-sheet";
import { NameSheet } from "@/components/settings/name-sheet";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { categoryOptions } from "@/components/tool/picker-options";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { LONG_CALL } from "@/domain/operations/company";
import { type Category, countByCategory } from "@/domain/tools/category";
import { useCall } from "@/hooks/use-call";
import { useCompanyView } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";

type CategorySheet = "name" | "schedule" | "menu" | "merge" | "delete";

export function CategoriesScreen(): ReactElement {
  const call = useCall();
  const fieldWork = useFieldWork();
  const categories = useCompanyView((view) => view.categories);
  const tools = useCompanyView((view) => view.tools);
  const [sheet, setSheet] = useState<CategorySheet | null>(null);
  const [chosen, setChosen] = useState({ id: "", name: "" });
  const counts = countByCategory(tools);

  function open(next: CategorySheet, category: Pick<Category, "id" | "name">): void {
    setChosen(category);
    setSheet(next);
  }

  return (
    <Screen
      title={t("Categories")}
      body="list"
      footer={
        <Button
          label={t("Add category")}
          icon="add"
          onPress={() => open("name", { id: randomUUID(), name: "" })}
        />
      }
    >
      <ScreenList
        data={[...categories.values()].sort((a, b) => a.name.localeCompare(b.name))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CategoryRow
            category={item}
            toolCount={counts.get(item.id) ?? 0}
            onRename={() => open("name", item)}
            onSchedule={() => open("schedule", item)}
            onMore={() => open("menu", item)}
          />
        )}
        ListHeaderComponent={
          <>
            <NeedsSignal text={t("Renaming or deleting a category needs a connection.")} />
            {categories.size > 0 && (
              <Text variant="label" tone="muted">
                {t("Tap a category to rename it, or its calendar to schedule inspections.")}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="tools"
            title={t("No categories")}
            text={t("Add a few, such as Drills or Ladders, so the crew can narrow the inventory.")}
          />
        }
      />
      <NameSheet
        visible={sheet === "name"}
        title={chosen.name ? t("Rename category") : t("New category")}
        label={t("Category name")}
        name={chosen.name}
        onSave={(name) =>
          chosen.name
            ? call("renameCategory", { categoryId: chosen.id, name })
            : fieldWork.saveNewCategory({ id: chosen.id, name })
        }
        onClose={() => setSheet(null)}
      />
      <CategoryScheduleSheet
        visible={sheet === "schedule"}
        categoryId={chosen.id}
        onClose={() => setSheet(null)}
      />
      <MenuSheet
        visible={sheet === "menu"}
        title={chosen.name}
        actions={[
          { label: t("Merge"), icon: "merge", onPress: () => setSheet("merge") },
          {
            label: t("Delete"),
            icon: "delete-outline",
            destructive: true,
            onPress: () => setSheet("delete"),
          },
        ]}
        onClose={() => setSheet(null)}
      />
      <MergeSheet
        visible={sheet === "merge"}
        merged={chosen}
        options={categoryOptions(categories.values())}
        onMerge={(survivorId) =>
          call("mergeCategories", { categoryId: chosen.id, survivorId }, LONG_CALL)
        }
        onClose={() => setSheet(null)}
      />
      <DeleteCategorySheet
        visible={sheet === "delete"}
        category={chosen}
        toolCount={counts.get(chosen.id) ?? 0}
        onClose={() => setSheet(null)}
      />
    </Screen>
  );
}
