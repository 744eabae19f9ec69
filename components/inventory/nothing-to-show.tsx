import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { isNarrowed, NO_FILTER } from "@/domain/tool-search";
import { useCompanyView } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

import { GridSkeleton } from "./grid-skeleton";
import type { FilterControl } from "./use-inventory-filter";

/** Says why the inventory's grid is empty, and what to do about it. */
export function NothingToShow({ filter, onChange }: FilterControl): ReactElement {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const isComplete = useCompanyView((view) => view.isComplete);
  const canImport = useCompanyView((view) => isAdmin(view.me));

  if (!isComplete) return <GridSkeleton />;
  if (isNarrowed(filter)) {
    return (
      <EmptyState
        compact
        illustration="noResults"
        title={t("No tools match")}
        text={isCompact ? undefined : t("Try fewer words, or a part of the code.")}
      >
        <Button
          label={t("Clear filters")}
          variant="tinted"
          size="medium"
          onPress={() => onChange(NO_FILTER)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      compact
      illustration="tools"
      title={t("No tools yet")}
      text={t("A photo and a name are all it takes. Any brand, with or without a tag.")}
    >
      <Button label={t("Add tool")} icon="add" onPress={() => navigation.navigate("AddTool")} />
      {canImport && (
        <Button
          label={t("Import")}
          icon="upload-file"
          variant="tinted"
          onPress={() => navigation.navigate("Import")}
        />
      )}
    </EmptyState>
  );
}
