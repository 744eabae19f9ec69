import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ExtendLoanButton, RentalButtons } from "@/components/due/return-buttons";
import { TimeLeftPill } from "@/components/due/time-left-pill";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { mayExtendLoan } from "@/domain/records/kinds/return-update";
import type { ToDoRow } from "@/domain/to-do/to-do";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { useMe } from "@/hooks/use-company-view";

import { CallButton } from "./call-button";
import { LineButton, ToDoLine } from "./to-do-line";

/** As many as one Save takes. The row then shows the rest. */
function idsOf(tools: readonly Tool[]): string[] {
  return tools.slice(0, MAX_TOOLS_A_TRANSFER).map(({ id }) => id);
}

export function ServiceDueLine({ row }: { row: ToDoRow<"serviceDue"> }): ReactElement {
  const navigation = useNavigation();
  const { tools, type, day } = row;
  // The office's headings already say what is late.
  const showsPill = !isAdmin(useMe()) && day !== null;
  return (
    <ToDoLine
      row={row}
      picture={tools[0]}
      pill={showsPill && <TimeLeftPill day={day} />}
      onPress={() => navigation.navigate("Inspect", { toolIds: idsOf(tools), type })}
    />
  );
}

export function LoanDueLine({ row }: { row: ToDoRow<"loanDue"> }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const [first] = row.tools;
  return (
    <ToDoLine
      row={row}
      picture={first}
      onPress={() => navigation.navigate("ToolDetail", { toolId: first.id })}
    >
      <CallButton holder={holderOf(first)} />
      {mayExtendLoan(me, first) && <ExtendLoanButton tools={row.tools} />}
      <LineButton
        label={t("Transfer")}
        onPress={() => navigation.navigate("Transfer", { toolIds: idsOf(row.tools) })}
      />
    </ToDoLine>
  );
}

export function RentalLine({
  row,
}: {
  row: ToDoRow<"rentalDue"> | ToDoRow<"vendorReturn">;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ToDoLine
      row={row}
      picture={row.tool}
      onPress={() => navigation.navigate("ToolDetail", { toolId: row.tool.id })}
    >
      <RentalButtons tool={row.tool} />
    </ToDoLine>
  );
}
