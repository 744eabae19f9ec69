import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { holderIconOf, OPEN_HOLDER_PAGE } from "@/components/holders/holder-looks";
import { CorrectButton } from "@/components/receipts/dispute";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { ToDoRow } from "@/domain/to-do/to-do";
import { holderOf } from "@/domain/tools/tool";
import { useDirectory } from "@/hooks/use-company-view";

import { CallButton } from "./call-button";
import { LineButton, ToDoLine } from "./to-do-line";

function useOpenHolder(holder: Holder): () => void {
  const navigation = useNavigation();
  return () => {
    if (holder.type !== "none") navigation.dispatch(OPEN_HOLDER_PAGE[holder.type](holder.id));
  };
}

export function OpenRequestsLine({ row }: { row: ToDoRow<"openRequests"> }): ReactElement {
  const navigation = useNavigation();
  return (
    <ToDoLine
      row={row}
      picture={{ icon: "hourglass-top", tone: "amber" }}
      onPress={() => navigation.navigate("Approvals")}
    />
  );
}

export function NeedsHolderLine({ row }: { row: ToDoRow<"needsHolder"> }): ReactElement {
  const navigation = useNavigation();
  const directory = useDirectory();
  const openHolder = useOpenHolder(row.holder);
  const toolIds = row.tools.slice(0, MAX_TOOLS_A_TRANSFER).map(({ id }) => id);
  return (
    <ToDoLine
      row={row}
      picture={{ icon: holderIconOf(row.holder, directory), tone: "amber" }}
      onPress={openHolder}
    >
      <LineButton
        label={t("Transfer")}
        onPress={() =>
          navigation.navigate("Transfer", { toolIds, fromId: row.holder.id ?? undefined })
        }
      />
    </ToDoLine>
  );
}

export function LowStockLine({ row }: { row: ToDoRow<"lowStock"> }): ReactElement {
  const navigation = useNavigation();
  return (
    <ToDoLine
      row={row}
      picture={{ icon: "inventory-2", tone: "amber" }}
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Inventory", params: { lowStock: "yes" } })
      }
    />
  );
}

export function UnconfirmedLine({ row }: { row: ToDoRow<"unconfirmed"> }): ReactElement {
  const [first] = row.tools;
  const openReceiver = useOpenHolder(holderOf(first));
  return (
    <ToDoLine row={row} picture={first} onPress={openReceiver}>
      <CallButton holder={holderOf(first)} />
      <CorrectButton tools={row.tools} />
    </ToDoLine>
  );
}
