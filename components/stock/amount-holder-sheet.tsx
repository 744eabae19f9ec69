import type { ReactElement } from "react";

import { holderIconOf } from "@/components/holders/holder-looks";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { allDestinations } from "@/domain/holders/destinations";
import { type Holder, holderKey, NOBODY } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { amountAt } from "@/domain/stock/amounts";
import { describeStock } from "@/domain/stock/stock";
import { holdersOf, isWith, type Tool } from "@/domain/tools/tool";
import { useDirectory, useHolderName } from "@/hooks/use-company-view";

interface AmountHolderSheetProps {
  visible: boolean;
  title: string;
  tool: Tool;
  value: Holder;
  onSelect: (holder: Holder) => void;
  onClose: () => void;
}

/** Picks a holder of a counted item. Those that have some come first, but the record may be wrong. */
export function AmountHolderSheet({
  tool,
  value,
  onSelect,
  ...sheet
}: AmountHolderSheetProps): ReactElement {
  const directory = useDirectory();
  const nameOf = useHolderName();
  const unit = tool.stock?.unit ?? "";
  const holders = new Map(
    [...holdersOf(tool), ...allDestinations(directory), NOBODY].map((holder) => [
      holderKey(holder),
      holder,
    ]),
  );
  const options = Array.from(holders, ([key, holder]) => ({
    value: key,
    label: nameOf(holder),
    subtitle: isWith(tool, holder)
      ? describeStock({ amount: amountAt(tool, holder), unit })
      : undefined,
    icon: holderIconOf(holder, directory),
  }));

  return (
    <PickerSheet
      {...sheet}
      options={options}
      value={holderKey(value)}
      searchPlaceholder={t("Search people and places")}
      onSelect={(key) => onSelect(holders.get(key) ?? NOBODY)}
    />
  );
}
