import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { MAX_LABELS_A_PDF } from "@/domain/limits";
import { toolCountText } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";

import { PrintLabelsSheet } from "./print-labels-sheet";

/** The ways to get labels: for every tool, for some, or blank. */
export function LabelChoices(): ReactElement {
  const navigation = useNavigation();
  const tools = useCompanyView((view) => view.tools).filter((tool) => !tool.retirement);
  const isComplete = useCompanyView((view) => view.isComplete);
  const [open, setOpen] = useState<"all" | "blank" | null>(null);
  const isOverLimit = tools.length > MAX_LABELS_A_PDF;

  function describeAll(): string {
    if (isOverLimit) return t("At most {{limit}} tools at once", { limit: MAX_LABELS_A_PDF });
    return isComplete ? toolCountText(tools.length) : t("Still loading your tools");
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="qr-code-2"
          title={t("A label for every tool")}
          subtitle={describeAll()}
          disabled={!isComplete || isOverLimit || tools.length === 0}
          onPress={() => setOpen("all")}
        />
        <ListRow
          icon="checklist"
          title={t("Labels for some tools")}
          subtitle={t("Select them in Inventory, then open More actions")}
          onPress={() => navigation.navigate("Tabs", { screen: "Inventory" }, { pop: true })}
        />
        <ListRow
          icon="tag"
          title={t("Blank labels")}
          subtitle={t("Each has a new number. Stick it on, scan it and pick the tool")}
          onPress={() => setOpen("blank")}
        />
      </RowGroup>
      <Text variant="label" tone="muted">
        {t(
          "Scan reads a label with no signal. A phone's own camera opens its tool too, but only for your crew.",
        )}
      </Text>
      <PrintLabelsSheet visible={open === "all"} tools={tools} onClose={() => setOpen(null)} />
      <PrintLabelsSheet visible={open === "blank"} tools="blank" onClose={() => setOpen(null)} />
    </>
  );
}
