import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatCents, formatCount } from "@/domain/language/numbers";
import { type ServiceLine, totalsOf } from "@/domain/records/service-log";

interface ServiceTotalProps {
  log: readonly ServiceLine[];
  /** False while the server may hold entries that this phone hasn't loaded. */
  isWhole: boolean;
}

export function ServiceTotal({ log, isWhole }: ServiceTotalProps): ReactElement | null {
  const totals = totalsOf(log);
  if (totals.costCents === 0) return null;

  const count = formatCount(totals.count, "entry", "entries");
  return (
    <Card padding="none">
      <ListRow
        icon="payments"
        title={isWhole ? "Total spent" : "Spent lately"}
        subtitle={isWhole ? count : `${count} loaded so far`}
        trailing={<Text variant="heading">{formatCents(totals.costCents)}</Text>}
      />
    </Card>
  );
}
