import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useRefusalText } from "@/components/sync/use-refusal-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { hasRoomFor } from "@/domain/company/company";
import { t } from "@/domain/language/words";
import type { NewToolItem, UnreadableItem } from "@/domain/queue/queue-item";
import type { ParsedToolForm, ToolEntry, ToolFormValues } from "@/domain/tools/tool-form";
import { useAction } from "@/hooks/use-action";
import { useCompany } from "@/hooks/use-company-view";
import { useFieldWork, useQueueActions } from "@/hooks/use-outbox";
import { spacing } from "@/theme";

import { ToolFormScreen } from "./tool-form-screen";
import { useToolForm } from "./use-tool-form";

interface AddToolFormProps {
  start: ToolFormValues;
  /** The refused tool that is being corrected. */
  refused: NewToolItem | undefined;
  /** The damaged item that this tool replaces. */
  unreadable: UnreadableItem | undefined;
  onAddAnother: (saved: ToolEntry) => void;
}

export function AddToolForm({
  start,
  refused,
  unreadable,
  onAddAnother,
}: AddToolFormProps): ReactElement {
  const navigation = useNavigation();
  const fieldWork = useFieldWork();
  const { discardUnreadable } = useQueueActions();
  const company = useCompany();
  const toast = useToast();
  const refusalText = useRefusalText(refused);
  const toolForm = useToolForm(start, refused?.tool.id);
  const guard = useDiscardGuard(toolForm.isDirty);
  const { toolId, draft, submit } = toolForm;

  const hasRoom = hasRoomFor(1, company);
  const openPlan = (): void => navigation.navigate("Plan", { blocked: "tool" });

  function leave(): void {
    if (refused) guard.leave();
    else guard.leave(() => navigation.dispatch(StackActions.replace("ToolDetail", { toolId })));
  }

  const save = useAction(async (values: ParsedToolForm, then: (saved: ToolEntry) => void) => {
    if (!hasRoom) return openPlan();
    const tool = { ...values, id: toolId };
    await (refused
      ? fieldWork.correctNewTool(refused, tool, draft.id)
      : fieldWork.saveNewTool(tool));
    if (unreadable) await discardUnreadable(unreadable);
    await draft.drop();
    toast(t("Tool saved"));
    then(tool);
  });

  return (
    <ToolFormScreen
      title={t("Add tool")}
      toolForm={toolForm}
      guard={guard}
      save={save}
      notices={
        <>
          {!!refusalText && <Banner tone="red" icon="error-outline" text={refusalText} />}
          {company.toolLimit !== null && !hasRoom && !save.isRunning && (
            <Banner
              tone="amber"
              icon="workspace-premium"
              title={t("Your plan is full")}
              text={t("It holds {{count}} tools. Pro has no limit.", {
                count: company.toolLimit,
                defaultValue_one: "It holds {{count}} tool. Pro has no limit.",
              })}
              onPress={openPlan}
            />
          )}
        </>
      }
      buttons={
        <ButtonRow shares="byLabel">
          {!refused && (
            <Button
              label={t("Save and add another")}
              variant="tinted"
              style={styles.longLabel}
              disabled={draft.isAddingPhoto}
              onPress={() => submit((values) => save.run(values, onAddAnother))}
            />
          )}
          <Button
            label={t("Save tool")}
            loading={save.isRunning}
            disabled={draft.isAddingPhoto}
            onPress={() => submit((values) => save.run(values, leave))}
          />
        </ButtonRow>
      }
    />
  );
}

const styles = StyleSheet.create({
  longLabel: { paddingHorizontal: spacing.sm },
});
