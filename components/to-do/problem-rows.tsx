import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";

import { RetireSheet } from "@/components/tool-detail/retire-sheet";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import type { ToDoRow } from "@/domain/to-do/to-do";
import { useMe } from "@/hooks/use-company-view";

import { LineButton, ToDoLine } from "./to-do-line";

interface ProblemLineProps {
  row: ToDoRow<"missing" | "broken" | "disputed">;
  children: ReactNode;
}

function ProblemLine({ row, children }: ProblemLineProps): ReactElement {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate("ToolDetail", { toolId: row.tool.id });
  return (
    <ToDoLine row={row} picture={row.tool} onPress={open}>
      {children}
    </ToDoLine>
  );
}

export function MissingLine({ row }: { row: ToDoRow<"missing"> }): ReactElement {
  const me = useMe();
  const [isRetiring, setRetiring] = useState(false);
  return (
    <>
      <ProblemLine row={row}>
        {isAdmin(me) && <LineButton label={t("Retire")} onPress={() => setRetiring(true)} />}
      </ProblemLine>
      <RetireSheet visible={isRetiring} tool={row.tool} onClose={() => setRetiring(false)} />
    </>
  );
}

export function BrokenLine({ row }: { row: ToDoRow<"broken"> }): ReactElement {
  const navigation = useNavigation();
  return (
    <ProblemLine row={row}>
      <LineButton
        label={t("Log repair")}
        onPress={() => navigation.navigate("ServiceEntry", { toolId: row.tool.id })}
      />
    </ProblemLine>
  );
}

export function DisputedLine({ row }: { row: ToDoRow<"disputed"> }): ReactElement {
  return <ProblemLine row={row}>{null}</ProblemLine>;
}
