import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ToolRow } from "@/components/tool/tool-row";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { holderName } from "@/domain/holders/holder";
import { formatCount } from "@/domain/language/numbers";
import type { NewToolItem } from "@/domain/queue/queue-item";
import { dependentsOf } from "@/domain/queue/queue-rules";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useDirectory } from "@/hooks/use-company-view";
import { useFieldWork, useQueue } from "@/hooks/use-outbox";
import { colors, radius } from "@/theme";

interface ExistingToolOfferProps {
  item: NewToolItem;
  /** The tool that already has the new tool's code. */
  existing: Tool;
}

export function ExistingToolOffer({ item, existing }: ExistingToolOfferProps): ReactElement {
  const fieldWork = useFieldWork();
  const navigation = useNavigation();
  const directory = useDirectory();
  const toast = useToast();
  const [isAsking, setAsking] = useState(false);
  const waiting = useQueue(({ items }) => dependentsOf(item, items).length);
  const move = useAction(async () => {
    await fieldWork.moveWorkToExistingTool(item, existing);
    toast(`Now using ${existing.name}`);
  });

  const { holder } = item.tool;
  const outcome = [
    holder.type === "none"
      ? "The one that you added will be dropped, with its details and photos."
      : `The one that you added will be dropped. ${existing.name} gets a transfer to ${holderName(holder, directory)} instead, with your photos, dated when you saved it.`,
    waiting > 0 && `The ${formatCount(waiting, "item")} behind it will go to ${existing.name}.`,
  ];
  return (
    <>
      <View style={styles.existing}>
        <ToolRow
          tool={existing}
          onPress={() => navigation.navigate("ToolDetail", { toolId: existing.id })}
        />
      </View>
      <Button label="Use the existing tool" size="medium" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title="Is it the same tool?"
        message={outcome.filter(Boolean).join(" ")}
        confirmLabel="Yes, same tool"
        loading={move.isRunning}
        error={move.problem?.message}
        onConfirm={() => void move.run()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  existing: { borderRadius: radius.input, backgroundColor: colors.page },
});
