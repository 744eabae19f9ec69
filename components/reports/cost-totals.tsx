import type { ReactElement } from "react";

import { Hero } from "@/components/ui/layout/hero";
import { formatNumber, formatRoundedCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { NO_VALUE } from "@/domain/reports/report";
import { useCall } from "@/hooks/use-call";
import { useCompany } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

import { FiguresCard } from "./figures-card";
import { useServerAnswer } from "./use-server-answer";

/** The hero beside a sidebar, and a card on a phone. A company that enters no costs gets no figures. */
export function CostTotals(): ReactElement | null {
  const call = useCall();
  const { name, currency, activeToolCount } = useCompany();
  const { isWide } = useLayout();
  const { value: totals } = useServerAnswer("totals", () => call("readCostTotals", {}));

  const money = (cents: number | null): string =>
    cents === null ? NO_VALUE : formatRoundedCents(cents, currency);
  const hasCosts = totals && (totals.costedToolCount > 0 || Boolean(totals.repairCents));
  const figures = hasCosts
    ? [
        { label: t("What tools cost"), value: money(totals.toolCents) },
        {
          label: t("With no cost"),
          value: formatNumber(Math.max(activeToolCount - totals.costedToolCount, 0)),
        },
        { label: t("Repairs this year"), value: money(totals.repairCents) },
      ]
    : undefined;
  if (isWide) return <Hero eyebrow={name} title={t("Reports")} counts={figures} />;
  return figures ? <FiguresCard figures={figures} /> : null;
}
