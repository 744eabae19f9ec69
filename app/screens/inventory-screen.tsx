import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { TabParams } from "@/app/routes";
import { FirstLoadCard } from "@/components/inventory/first-load-card";
import { InventoryFilters } from "@/components/inventory/inventory-filters";
import { InventoryHero } from "@/components/inventory/inventory-hero";
import { InventoryToolbar } from "@/components/inventory/inventory-toolbar";
import { ListedHolderContext } from "@/components/inventory/listed-holder-context";
import { NothingToShow } from "@/components/inventory/nothing-to-show";
import { SelectionBar } from "@/components/inventory/selection-bar";
import { ToolGrid } from "@/components/inventory/tool-grid";
import { ToolTable } from "@/components/inventory/tool-table";
import { useInventoryFilter } from "@/components/inventory/use-inventory-filter";
import { useToolSelection } from "@/components/inventory/use-tool-selection";
import { OnboardingCard } from "@/components/onboarding/onboarding-card";
import { CorrectedQuery } from "@/components/search/corrected-query";
import { OfferedTools } from "@/components/search/offered-tools";
import { SyncBanner } from "@/components/sync/sync-banner";
import { TaggingBanner } from "@/components/tagging/tagging-banner";
import { FloatingButton } from "@/components/ui/floating-button";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";
import { sortAddressOf, sortAt } from "@/domain/tools/tool-sort";
import { useCompanyView } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { useToolCounts } from "@/hooks/use-tool-counts";
import { useToolSearch } from "@/hooks/use-tool-search";

export function InventoryScreen({
  route: { params },
  navigation: tab,
}: BottomTabScreenProps<TabParams, "Inventory">): ReactElement {
  const navigation = useNavigation();
  const { isWide, isCompact } = useLayout();
  const hasTools = useCompanyView((view) => view.tools.length > 0);
  const isComplete = useCompanyView((view) => view.isComplete);
  const counts = useToolCounts();
  const control = useInventoryFilter(params, (change) => tab.setParams(change));
  const { tools, withRetired, correctedQuery, offered } = useToolSearch(control.filter);
  const selection = useToolSelection();

  const view = isWide && params?.view === "table" ? "table" : "grid";
  const sort = view === "table" ? sortAt(params ?? {}) : null;
  const table =
    view === "table" ? (
      <ToolTable
        tools={tools}
        sort={sort}
        onSort={(next) => tab.setParams(sortAddressOf(next))}
        selection={selection}
      />
    ) : null;
  const offer = offered.length > 0 && (
    <OfferedTools
      tools={offered}
      query={control.filter.text}
      onShowRetired={() => control.onChange({ showRetired: true })}
    />
  );
  // On the smallest phones, Scan would cover the buttons of an empty grid.
  const showsScan = !selection.picked && !(isCompact && tools.length === 0);
  const scan = (): void => navigation.navigate("Scan");

  return (
    <Screen
      hero
      body="list"
      width="grid"
      footer={selection.picked && <SelectionBar {...selection} holder={control.filter.holder} />}
      floating={
        showsScan && <FloatingButton label={t("Scan")} icon="qr-code-scanner" onPress={scan} />
      }
    >
      <ListedHolderContext value={control.filter.holder}>
        <ToolGrid
          tools={tools}
          selection={selection}
          instead={tools.length === 0 ? offer || <NothingToShow {...control} /> : table}
          header={
            <>
              <InventoryHero counts={counts} {...control} />
              <SyncBanner />
              <OnboardingCard />
              {!isComplete && <FirstLoadCard loadedCount={counts.all} />}
              {hasTools && (
                <InventoryFilters
                  {...control}
                  view={view}
                  onChangeView={(next) => tab.setParams({ view: next })}
                />
              )}
              <TaggingBanner filter={control.filter} counts={counts} />
              <CorrectedQuery query={correctedQuery} />
              {tools.length > 0 && offer}
              {tools.length > 0 && (
                <InventoryToolbar
                  {...control}
                  tools={tools}
                  withRetired={withRetired}
                  sort={sort}
                  selection={selection}
                />
              )}
            </>
          }
        />
      </ListedHolderContext>
    </Screen>
  );
}
