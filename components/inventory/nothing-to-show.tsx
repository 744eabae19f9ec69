import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { isAdmin } from "@/domain/company/permissions";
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
        title="No tools match"
        text={isCompact ? undefined : "Try fewer words, or a part of the code."}
      >
        <Button
          label="Clear filters"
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
      title="No tools yet"
      text="A photo and a name are all it takes. Any brand, with or without a tag."
    >
      <Button label="Add tool" icon="add" onPress={() => navigation.navigate("AddTool")} />
      {canImport && (
        <Button
          label="Import"
          icon="upload-file"
          variant="tinted"
          onPress={() => navigation.navigate("Import")}
        />
      )}
    </EmptyState>
  );
}
