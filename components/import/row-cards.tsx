import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { ImportedTool } from "@/domain/import/imported-tool";
import type { RowError } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { describeStock, sumOf } from "@/domain/stock/stock";
import { codesOf } from "@/domain/tools/codes";
import { describeCode } from "@/domain/tools/tool-number";
import { useHolderName } from "@/hooks/use-company-view";

export function ImportedToolCard({ tool }: { tool: ImportedTool }): ReactElement {
  const nameOf = useHolderName();
  const facts = [
    [tool.brand, tool.model].filter(Boolean).join(" "),
    tool.category,
    ...codesOf(tool).map(describeCode),
    tool.stock &&
      describeStock({
        unit: tool.stock.unit ?? t("pcs"),
        amount: sumOf(tool.stock.amounts.map(({ amount }) => amount)),
      }),
    tool.holder && (tool.holder.type === "new" ? tool.holder.name : nameOf(tool.holder)),
  ];
  return (
    <Card padding="none">
      <ListRow
        title={tool.name}
        subtitle={facts.filter(Boolean).join(" · ")}
        value={t("Row {{row}}", { row: tool.row })}
      />
    </Card>
  );
}

export function SkippedRowCard({ error }: { error: RowError }): ReactElement {
  return (
    <Card padding="none">
      <ListRow
        icon="error-outline"
        tone="red"
        title={t("Row {{row}}", { row: error.row })}
        subtitle={error.message}
      />
    </Card>
  );
}
