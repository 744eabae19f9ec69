import type { ReactElement, ReactNode } from "react";

import { CountCard } from "@/components/counts/count-card";
import { HistoryLink } from "@/components/holders/history-link";
import { SheetLink } from "@/components/reports/sheet-link";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import type { ScreenHeaderProps } from "@/components/ui/layout/screen-header";
import type { CountedHolder } from "@/domain/counts/saved-count";
import { t } from "@/domain/language/words";
import { filterTools, NO_FILTER } from "@/domain/tool-search";
import { useCompanyView, useStandingFacts } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

import { GridSkeleton } from "./grid-skeleton";
import { GridToolbar } from "./grid-toolbar";
import { ListedHolderContext } from "./listed-holder-context";
import { SelectionBar } from "./selection-bar";
import { ToolGrid } from "./tool-grid";
import { useToolSelection } from "./use-tool-selection";

interface HolderToolsProps extends ScreenHeaderProps {
  holder: CountedHolder;
  header: ReactNode;
  emptyText: string;
  /** Sheets that the header opens. */
  children?: ReactNode;
}

/** A whole screen of one member's or project's tools. */
export function HolderTools({
  holder,
  header,
  emptyText,
  children,
  ...screen
}: HolderToolsProps): ReactElement {
  const allTools = useCompanyView((view) => view.tools);
  const isComplete = useCompanyView((view) => view.isComplete);
  const facts = useStandingFacts();
  const { isTablet } = useLayout();
  const selection = useToolSelection();

  const tools = filterTools(allTools, { ...NO_FILTER, holder }, facts);
  const summary = t("{{count}} tools", { count: tools.length, defaultValue_one: "{{count}} tool" });
  const nothing = isComplete ? (
    <EmptyState illustration="tools" title={t("No tools here")} text={emptyText} compact>
      <HistoryLink holderId={holder.id} />
    </EmptyState>
  ) : (
    <GridSkeleton />
  );

  return (
    <Screen
      {...screen}
      action={!isTablet && tools.length > 0 && <SheetLink holderId={holder.id} asIcon />}
      body="list"
      width="grid"
      footer={selection.picked && <SelectionBar {...selection} holder={holder} />}
    >
      <ListedHolderContext value={holder}>
        <ToolGrid
          tools={tools}
          selection={selection}
          instead={tools.length === 0 ? nothing : null}
          header={
            <>
              {header}
              <CountCard holder={holder} />
              {tools.length > 0 && (
                <GridToolbar summary={summary} tools={tools} selection={selection}>
                  {isTablet && <SheetLink holderId={holder.id} />}
                  <HistoryLink holderId={holder.id} />
                </GridToolbar>
              )}
            </>
          }
        />
      </ListedHolderContext>
      {children}
    </Screen>
  );
}
