import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";

import { FixedButton } from "@/components/problems/fixed-button";
import { FoundButton } from "@/components/problems/found-sheet";
import { HandOverProof, SettleButtons } from "@/components/receipts/dispute";
import { RetireSheet } from "@/components/tool-changes/retire-sheet";
import { Sheet } from "@/components/ui/sheets/sheet";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import type { ToDoRow } from "@/domain/to-do/to-do";
import { wasHandedOver } from "@/domain/tools/receipt";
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
        <FoundButton tool={row.tool} />
        {isAdmin(me) && <LineButton label={t("Retire")} onPress={() => setRetiring(true)} />}
      </ProblemLine>
      <RetireSheet visible={isRetiring} tools={[row.tool]} onClose={() => setRetiring(false)} />
    </>
  );
}

export function BrokenLine({ row }: { row: ToDoRow<"broken"> }): ReactElement {
  return (
    <ProblemLine row={row}>
      <FixedButton tool={row.tool} />
    </ProblemLine>
  );
}

export function DisputedLine({ row }: { row: ToDoRow<"disputed"> }): ReactElement | null {
  const { tool } = row;
  const [isOpen, setOpen] = useState(false);
  if (!wasHandedOver(tool)) return null;
  return (
    <>
      <ProblemLine row={row}>
        <LineButton label={t("See photo")} onPress={() => setOpen(true)} />
        <SettleButtons tool={tool} />
      </ProblemLine>
      <Sheet visible={isOpen} title={t("At the hand-over")} onClose={() => setOpen(false)}>
        <HandOverProof tool={tool} />
      </Sheet>
    </>
  );
}
