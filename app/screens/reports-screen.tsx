import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { CostTotals } from "@/components/reports/cost-totals";
import { ReportCards } from "@/components/reports/report-cards";
import { ReportView } from "@/components/reports/report-view";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";
import { type ReportAddress, reportAddressSchema } from "@/domain/reports/request";
import { useLayout } from "@/hooks/use-layout";

export function ReportsScreen({ route, navigation }: ScreenProps<"Reports">): ReactElement {
  const { isWide } = useLayout();
  const address = reportAddressSchema.parse(route.params ?? {});
  const open = (next: ReportAddress): void => navigation.push("Reports", next);

  // A wide window has room for a report under the cards.
  if (address.report || isWide) {
    const { report = "holders" } = address;
    return (
      <ReportView
        kind={report}
        address={{ ...address, report }}
        onChange={navigation.replaceParams}
        onOpen={open}
      />
    );
  }
  return (
    <Screen title={t("Reports")}>
      <ReportCards current={null} onPick={(report) => open({ report })} />
      <CostTotals />
    </Screen>
  );
}
