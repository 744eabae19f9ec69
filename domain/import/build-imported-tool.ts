import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { addAt } from "@/domain/stock/amount-changes";
import { buildTool, type Placement } from "@/domain/tools/new-tool";
import { type Tool, withStatus } from "@/domain/tools/tool";

import { comesBack, type ImportedTool, type NamedHolder } from "./imported-tool";

export function buildImportedTool(
  imported: ImportedTool,
  placement: Placement,
  holderFor: (named: NamedHolder | null) => Holder,
): Tool {
  const { at } = placement;
  const { status } = imported;
  const [first, ...others] = imported.stock?.amounts ?? [];
  const stock = imported.stock && {
    amount: first?.amount ?? 0,
    unit: imported.stock.unit ?? t("pcs"),
    reorderLevel: imported.stock.reorderLevel ?? 0,
    comesBack: comesBack(imported.stock),
  };
  const tool = withStatus({
    ...buildTool({ ...imported, stock }, placement),
    inServiceSince: status?.isInService ? at : null,
    retirement: status?.retiredAs ? { reason: status.retiredAs, at } : null,
  });
  return others.reduce(
    (item, { holder, amount }) => addAt(item, holderFor(holder), amount, at),
    tool,
  );
}
