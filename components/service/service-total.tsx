import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatCents } from "@/domain/money";
import type { EntryOf } from "@/domain/records/history";
import { totalCostOf } from "@/domain/records/service-log";
import { formatCount } from "@/domain/wording";

interface ServiceTotalProps {
  entries: readonly EntryOf<"service">[];
  /** False while the server may hold entries that this phone hasn't loaded. */
  isWhole: boolean;
}

export function ServiceTotal({ entries, isWhole }: ServiceTotalProps): ReactElement | null {
  const total = totalCostOf(entries);
  if (total === 0) return null;

  const count = formatCount(entries.length, "entry", "entries");
  return (
    <Card padding="none">
      <ListRow
        icon="payments"
        title={isWhole ? "Total spent" : "Spent lately"}
        subtitle={isWhole ? count : `${count} loaded so far`}
        trailing={<Text variant="heading">{formatCents(total)}</Text>}
      />
    </Card>
  );
}
