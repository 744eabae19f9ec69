import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useTransferVerb } from "@/components/transfer/use-transfer-verb";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/domain/language/numbers";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { Tool } from "@/domain/tools/tool";

interface TransferAllButtonProps {
  tools: readonly Tool[];
  onPress?: () => void;
}

/** Starts one transfer of all these tools, or of as many as a transfer takes. */
export function TransferAllButton({ tools, onPress }: TransferAllButtonProps): ReactElement {
  const navigation = useNavigation();
  const verb = useTransferVerb();
  const toolIds = tools.slice(0, MAX_TOOLS_A_TRANSFER).map(({ id }) => id);
  const count = formatCount(toolIds.length, "tool");

  return (
    <Button
      label={toolIds.length < tools.length ? `${verb} the first ${count}` : `${verb} ${count}`}
      icon="swap-horiz"
      onPress={() => {
        onPress?.();
        navigation.navigate("Transfer", { toolIds });
      }}
    />
  );
}
