import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useTransferLabel } from "@/components/transfer/use-transfer-label";
import { Button } from "@/components/ui/button";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { Tool } from "@/domain/tools/tool";

interface TransferAllButtonProps {
  tools: readonly Tool[];
  /** The holder that has them. A counted item gives all that it has there. */
  fromId?: string;
  onPress?: () => void;
}

/** Starts one transfer of all these tools, or of as many as a transfer takes. */
export function TransferAllButton({
  tools,
  fromId,
  onPress,
}: TransferAllButtonProps): ReactElement {
  const navigation = useNavigation();

  const toolIds = tools.slice(0, MAX_TOOLS_A_TRANSFER).map(({ id }) => id);
  const label = useTransferLabel(toolIds.length, tools.length);

  return (
    <Button
      label={label}
      icon="swap-horiz"
      onPress={() => {
        onPress?.();
        navigation.navigate("Transfer", { toolIds, fromId });
      }}
    />
  );
}
