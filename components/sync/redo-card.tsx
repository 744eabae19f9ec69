import { type StackActionType, StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import type { UnreadableItem } from "@/domain/queue/queue-item";
import type { Tool } from "@/domain/tools/tool";
import { useTool } from "@/hooks/use-company-view";
import { useQueueActions } from "@/hooks/use-outbox";

import { UnreadableCard } from "./unreadable-card";

interface Redo {
  advice: string;
  button?: { label: string; opens: StackActionType };
}

function redoOf(
  { id: correctItemId, isTransfer, toolId, photoKeys }: UnreadableItem,
  tool: Tool | undefined,
): Redo {
  if (tool && isTransfer) {
    const opens = StackActions.push("Transfer", { correctItemId, toolIds: [tool.id] });
    return {
      advice: t("Redo it with the same photos. It is saved as a transfer made now."),
      button: { label: t("Redo transfer"), opens },
    };
  }
  if (tool) {
    return {
      advice: t("Check the tool's history and log again whatever is missing. Then discard this."),
      button: {
        label: t("Open the tool"),
        opens: StackActions.push("ToolDetail", { toolId: tool.id }),
      },
    };
  }
  if (toolId === null && photoKeys.length > 0) {
    return {
      advice: t("If it was a new tool, add it again with the same photos."),
      button: {
        label: t("Add as new tool"),
        opens: StackActions.push("AddTool", { correctItemId }),
      },
    };
  }
  return {
    advice: t("Check your latest work and log again whatever is missing. Then discard this."),
  };
}

/** An unreadable item, with the best way to do its work again. */
export function RedoCard({ item }: { item: UnreadableItem }): ReactElement {
  const navigation = useNavigation();
  const { discardUnreadable } = useQueueActions();
  // A new tool's item has the tool's own id.
  const tool = useTool(item.toolId ?? item.id);
  const { advice, button } = redoOf(item, tool);

  return (
    <UnreadableCard item={item} toolName={tool?.name} onDiscard={() => discardUnreadable(item)}>
      <Text tone="soft">{advice}</Text>
      {button && (
        <Button
          label={button.label}
          size="medium"
          onPress={() => navigation.dispatch(button.opens)}
        />
      )}
    </UnreadableCard>
  );
}
