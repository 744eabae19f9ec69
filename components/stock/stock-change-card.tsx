import type { ReactElement } from "react";

import { EntryHeading } from "@/components/history/entry-heading";
import { Text } from "@/components/ui/text";
import { formatMoment } from "@/domain/language/dates";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import type { EntryOf } from "@/domain/records/history";
import { useHolderName, useWhereabouts } from "@/hooks/use-company-view";
import { colors, tones } from "@/theme";

function titleOf({ type, counted }: EntryOf<"stock">): string {
  if (counted !== undefined) return t("Counted {{counted}}", { counted });
  return type === "used" ? t("Used") : t("Restocked");
}

interface StockChangeCardProps {
  entry: EntryOf<"stock">;
  now: number;
}

export function StockChangeCard({ entry, now }: StockChangeCardProps): ReactElement {
  const nameOf = useHolderName();
  const whereaboutsOf = useWhereabouts();
  const size = formatNumber(Math.abs(entry.change));
  const line = `${formatMoment(entry.orderedAt, now)} · ${nameOf({ type: "member", id: entry.byMemberId })}`;

  return (
    <EntryHeading
      title={titleOf(entry)}
      lines={entry.holder?.id ? [whereaboutsOf(entry.holder), line] : [line]}
      state={entry.state}
    >
      {entry.change !== 0 && (
        <Text variant="heading" color={entry.change > 0 ? tones.green.text : colors.textSoft}>
          {`${entry.change > 0 ? "+" : "−"}${size}`}
        </Text>
      )}
    </EntryHeading>
  );
}
