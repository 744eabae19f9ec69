import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { type ServiceLine, totalsOf } from "@/domain/records/service-log";
import { useCurrency } from "@/hooks/use-company-view";

interface ServiceTotalProps {
  log: readonly ServiceLine[];
  /** False while the server may hold entries that this phone hasn't loaded. */
  isWhole: boolean;
}

export function ServiceTotal({ log, isWhole }: ServiceTotalProps): ReactElement | null {
  const currency = useCurrency();
  const { count, costCents } = totalsOf(log);
  if (costCents === 0) return null;

  return (
    <Card padding="none">
      <ListRow
        icon="payments"
        title={isWhole ? t("Total spent") : t("Spent lately")}
        subtitle={
          isWhole
            ? t("{{count}} entries", { count, defaultValue_one: "{{count}} entry" })
            : t("{{count}} entries loaded so far", {
                count,
                defaultValue_one: "{{count}} entry loaded so far",
              })
        }
        trailing={<Text variant="heading">{formatCents(costCents, currency)}</Text>}
      />
    </Card>
  );
}
