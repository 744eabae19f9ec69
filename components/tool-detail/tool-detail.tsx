import { type ReactElement, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HistoryList } from "@/components/history/history-list";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/layout/screen";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { t } from "@/domain/language/words";
import type { HistoryTab } from "@/domain/records/history";
import type { Tool } from "@/domain/tools/tool";
import { useLayout } from "@/hooks/use-layout";
import { touch } from "@/theme";

import { FloatingHeader } from "./floating-header";
import { ToolActions } from "./tool-actions";
import { ToolOverview } from "./tool-overview";
import { type ToolSheet, ToolSheets } from "./tool-sheets";

const TOOL_TABS = [
  { value: "transfer", label: () => t("Transfer history") },
  { value: "service", label: () => t("Service log") },
  { value: "note", label: () => t("Notes") },
] as const;

const COUNTED_ITEM_TABS = [
  { value: "stock", label: () => t("Stock", { context: "tab" }) },
  { value: "transfer", label: () => t("Transfers") },
  { value: "service", label: () => t("Service") },
  { value: "note", label: () => t("Notes") },
] as const;

interface ToolDetailProps {
  tool: Tool;
  /** It can come from an address, so it may name no tab. */
  askedTab?: string;
  onTabChange: (tab: HistoryTab) => void;
}

export function ToolDetail({ tool, askedTab, onTabChange }: ToolDetailProps): ReactElement {
  const { width, height, isTablet } = useLayout();
  const { top } = useSafeAreaInsets();
  const [sheet, setSheet] = useState<ToolSheet | null>(null);
  const [isScrolled, setScrolled] = useState(false);

  const tabs = tool.stock ? COUNTED_ITEM_TABS : TOOL_TABS;
  const tabOptions = tabs.map(({ value, label }) => ({ value, label: label() }));
  const tab = (tabs.find(({ value }) => value === askedTab) ?? tabs[0]).value;
  const photoHeight = Math.round(Math.min(width * 0.72, height * 0.36));
  // From here on the header names the tool. On a phone that is where the photo ends.
  const scrolledAt = isTablet ? touch.main : photoHeight - top - touch.main;
  const name = isScrolled ? tool.name : null;
  const openMenu = (): void => setSheet("menu");

  return (
    <Screen
      body="list"
      width="detail"
      title={isTablet ? (name ?? t("Tool")) : undefined}
      action={
        <IconButton icon="more-horiz" label={t("More")} variant="neutral" onPress={openMenu} />
      }
      statusBar={isTablet || isScrolled ? "dark" : "light"}
      footer={
        <ToolActions
          tool={tool}
          onTransfer={() => onTabChange("transfer")}
          onRestore={() => setSheet("restore")}
        />
      }
    >
      {!isTablet && <FloatingHeader title={name} onMore={openMenu} />}
      <HistoryList
        tool={tool}
        kind={tab}
        onScroll={(offset) => setScrolled(offset > scrolledAt)}
        header={
          <>
            <ToolOverview
              tool={tool}
              photoHeight={photoHeight}
              onShowDetails={() => setSheet("details")}
            />
            <SegmentedTabs<HistoryTab> options={tabOptions} value={tab} onChange={onTabChange} />
          </>
        }
      />
      <ToolSheets tool={tool} open={sheet} onOpen={setSheet} />
    </Screen>
  );
}
