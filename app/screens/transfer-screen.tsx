import type { ReactElement } from "react";

import type { ScreenProps, StackParams } from "@/app/routes";
import { NoTransfer } from "@/components/transfer/no-transfer";
import { TransferForm } from "@/components/transfer/transfer-form";
import { useTransferTools } from "@/components/transfer/use-transfer-tools";

/** These show the result themselves. From anywhere else a single transfer goes on to its tool. */
const WAIT_FOR_THE_RESULT: Partial<Record<keyof StackParams, true>> = {
  ToolDetail: true,
  Scan: true,
  PendingSync: true,
};

export function TransferScreen({ route, navigation }: ScreenProps<"Transfer">): ReactElement {
  const { toolIds, fromId, correctItemId } = route.params;
  const { tools, refused, unreadable, obstacle } = useTransferTools(toolIds, correctItemId);

  function leave(): void {
    const [toolId, ...others] = toolIds;
    const opener = navigation.getState().routes.at(-2);
    const isAwaited = opener !== undefined && opener.name in WAIT_FOR_THE_RESULT;
    if (toolId && others.length === 0 && !isAwaited) navigation.replace("ToolDetail", { toolId });
    else navigation.goBack();
  }

  if (obstacle) return <NoTransfer obstacle={obstacle} />;
  return (
    <TransferForm
      tools={tools}
      fromId={fromId}
      refused={refused}
      unreadable={unreadable}
      onDone={leave}
    />
  );
}
