import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ToolRow } from "@/components/tool/tool-row";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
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
    toast(t("Now using {{name}}", { name: existing.name }));
  });

  const { holder } = item.tool;
  const outcome = [
    holder.type === "none"
      ? t("The one that you added will be dropped, with its details and photos.")
      : t(
          "The one that you added will be dropped. {{name}} gets a transfer to {{holder}} instead, with your photos, dated when you saved it.",
          { name: existing.name, holder: holderName(holder, directory) },
        ),
    waiting > 0 &&
      t("The {{count}} items behind it will go to {{name}}.", {
        count: waiting,
        name: existing.name,
        defaultValue_one: "The {{count}} item behind it will go to {{name}}.",
      }),
  ];
  return (
    <>
      <View style={styles.existing}>
        <ToolRow
          tool={existing}
          onPress={() => navigation.navigate("ToolDetail", { toolId: existing.id })}
        />
      </View>
      <Button label={t("Use the existing tool")} size="medium" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t("Is it the same tool?")}
        message={outcome.filter(Boolean).join(" ")}
        confirmLabel={t("Yes, same tool")}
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
