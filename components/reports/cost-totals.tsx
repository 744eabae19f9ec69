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

/** What heads the Reports page: the hero beside a sidebar, and a card under a phone's header. */
export function CostTotals(): ReactElement {
  const call = useCall();
  const { name, currency, activeToolCount } = useCompany();
  const { isWide } = useLayout();
  const { value: totals } = useServerAnswer("totals", () => call("readCostTotals", {}));

  const money = (cents: number | null = null): string =>
    cents === null ? NO_VALUE : formatRoundedCents(cents, currency);
  const figures = [
    { label: t("What tools cost"), value: money(totals?.toolCents) },
    {
      label: t("With no cost"),
      value: totals
        ? formatNumber(Math.max(activeToolCount - totals.costedToolCount, 0))
        : NO_VALUE,
    },
    { label: t("Repairs this year"), value: money(totals?.repairCents) },
  ];
  if (!isWide) return <FiguresCard figures={figures} />;
  return <Hero eyebrow={name} title={t("Reports")} counts={figures} />;
}
