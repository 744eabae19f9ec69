import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SERVICE_TYPE_ICONS } from "@/components/service/service-fields";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { mayChange } from "@/domain/company/permissions";
import { canBeDue, dueOn, fixedDateOf, intervalOf, isSoon, vendorReturnOf } from "@/domain/due/due";
import { describeDueBack, dueDayInSentence, NEVER_PASSED_LABELS } from "@/domain/due/due-words";
import { describeInterval } from "@/domain/due/interval";
import type { Rental } from "@/domain/due/return-dates";
import { isScheduledType, type ScheduledType } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import { mayExtendLoan, mayReportVendorReturn } from "@/domain/records/kinds/return-update";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView, useMe, useToday } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

import { ExtendLoanButton, RentalButtons } from "./return-buttons";
import { TimeLeftPill } from "./time-left-pill";

/** A tool's dates, on its page. Most tools have none. */
export function DueCard({ tool }: { tool: Tool }): ReactElement | null {
  const all = dueOn(
    tool,
    useCompanyView((view) => view.categories),
  );
  const rental = canBeDue(tool) && tool.rental;
  const backBy = all.find(({ kind }) => kind === "loan")?.day;
  if (all.length === 0 && !rental) return null;

  return (
    <RowGroup>
      {all.map(
        ({ kind, day }) =>
          isScheduledType(kind) && <ServiceRow key={kind} tool={tool} type={kind} day={day} />,
      )}
      {!!backBy && <LoanRow tool={tool} day={backBy} />}
      {rental && <RentalRow tool={tool} rental={rental} />}
    </RowGroup>
  );
}

function SoonPill({ day }: { day: string | null }): ReactNode {
  const today = useToday();
  return day !== null && isSoon(day, today) && <TimeLeftPill day={day} />;
}

interface ServiceRowProps {
  tool: Tool;
  type: ScheduledType;
  day: string | null;
}

function ServiceRow({ tool, type, day }: ServiceRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const interval = useCompanyView((view) => intervalOf(tool, type, view.categories));
  return (
    <ListRow
      icon={SERVICE_TYPE_ICONS[type]}
      tone={day ? "blue" : "amber"}
      title={SERVICE_TYPE_LABELS[type]()}
      subtitle={sideBySide(
        day ? t("Due {{day}}", { day: dueDayInSentence(day, today) }) : NEVER_PASSED_LABELS[type](),
        !fixedDateOf(tool, type) && interval && describeInterval(interval),
      )}
      pill={<SoonPill day={day} />}
      onPress={() => navigation.navigate("Inspect", { toolIds: [tool.id], type })}
    />
  );
}

function LoanRow({ tool, day }: { tool: Tool; day: string }): ReactElement {
  const today = useToday();
  const mayExtend = mayExtendLoan(useMe(), tool);
  return (
    <View>
      <ListRow
        icon="event"
        title={t("On loan")}
        subtitle={describeDueBack(day, today)}
        pill={<SoonPill day={day} />}
      />
      {mayExtend && (
        <View style={styles.buttons}>
          <ExtendLoanButton tools={[tool]} />
        </View>
      )}
    </View>
  );
}

function RentalRow({ tool, rental }: { tool: Tool; rental: Rental }): ReactElement {
  const today = useToday();
  const me = useMe();
  const isReportedBack = vendorReturnOf(tool) !== null;
  return (
    <View>
      <ListRow
        icon="storefront"
        title={t("Rented from {{vendor}}", { vendor: rental.vendor })}
        subtitle={
          isReportedBack
            ? t("Reported as returned. The office has yet to confirm it.")
            : describeDueBack(rental.returnBy, today)
        }
        pill={!isReportedBack && <SoonPill day={rental.returnBy} />}
      />
      {(mayChange(me, tool) || (!isReportedBack && mayReportVendorReturn(me, tool))) && (
        <View style={styles.buttons}>
          <RentalButtons tool={tool} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
