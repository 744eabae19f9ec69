import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { holderIconOf, OPEN_HOLDER_PAGE } from "@/components/holders/holder-looks";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { holderKey, isGone } from "@/domain/holders/holder";
import { formatNumber } from "@/domain/language/numbers";
import { amountsOf } from "@/domain/stock/amounts";
import { describeStock, type Stock } from "@/domain/stock/stock";
import type { Tool } from "@/domain/tools/tool";
import { useDirectory, useHolderName } from "@/hooks/use-company-view";

/** Who has how many of a counted item. Each row opens that holder's page. */
export function AmountsCard({ tool, stock }: { tool: Tool; stock: Stock }): ReactElement | null {
  const navigation = useNavigation();
  const directory = useDirectory();
  const nameOf = useHolderName();
  const amounts = amountsOf(tool);
  if (amounts.length === 0) return null;

  return (
    <RowGroup>
      {amounts.map(({ holder, amount }) => (
        <ListRow
          key={holderKey(holder)}
          icon={holderIconOf(holder, directory)}
          tone={isGone(holder, directory) ? "amber" : "blue"}
          title={nameOf(holder)}
          aria-label={`${nameOf(holder)}: ${describeStock({ amount, unit: stock.unit })}`}
          trailing={
            <Text variant="heading" tone={amount < 0 ? "danger" : "default"}>
              {formatNumber(amount)}
            </Text>
          }
          onPress={
            holder.type === "none"
              ? undefined
              : () => navigation.dispatch(OPEN_HOLDER_PAGE[holder.type](holder.id))
          }
        />
      ))}
    </RowGroup>
  );
}
