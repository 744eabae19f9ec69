import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { useDraft } from "@/components/drafts/use-draft";
import { ToolStack } from "@/components/holders/tool-stack";
import { DestinationField } from "@/components/transfer/destination-field";
import { LeftOutBanner } from "@/components/transfer/left-out-banner";
import { OneToolCard } from "@/components/transfer/one-tool-card";
import { WorkplaceField } from "@/components/transfer/workplace-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { ListRow } from "@/components/ui/list-row";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { AppError } from "@/domain/app-error";
import { openWorkplaceId, stillOpen } from "@/domain/holders/destinations";
import { t } from "@/domain/language/words";
import {
  correctionOf,
  hasHolderToCorrect,
  holderCorrectionSchema,
} from "@/domain/records/holder-correction";
import { type Tool, toolCountText } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useDirectory } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";

function whyLeftOut(): string {
  return t("A retired tool has no holder to correct. A counted item is corrected with Recount.");
}

export function CorrectHolderForm({ tools: picked }: { tools: readonly Tool[] }): ReactElement {
  const fieldWork = useFieldWork();
  const directory = useDirectory();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(holderCorrectionSchema),
    defaultValues: { to: null, atId: null, reason: "" },
  });
  const { control } = form;
  const draft = useDraft(form);
  const { isDirty, errors } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);
  const {
    ref: toRef,
    value: chosen,
    onChange: setTo,
  } = useController({ control, name: "to" }).field;
  const { value: chosenAtId, onChange: setAtId } = useController({ control, name: "atId" }).field;

  const tools = picked.filter(hasHolderToCorrect);
  const onlyTool = picked.length === 1 ? picked[0] : undefined;
  const leftOut = picked.length - tools.length;
  const to = chosen && stillOpen(chosen, directory);
  const atId = openWorkplaceId(to, chosenAtId, directory);

  const save = useAction(async (reason: string) => {
    if (!to) throw new AppError("invalid", t("That destination is gone. Choose another."));
    if (tools.length === 0) throw new AppError("invalid", whyLeftOut());
    await fieldWork.saveRecords(
      tools.map(({ id }) => correctionOf(id, { to, atId, reason }, draft.id)),
    );
    await draft.drop();
    toast(t("Holder corrected"));
    guard.leave();
  });
  const submit = form.handleSubmit(({ reason }) => save.run(reason));

  return (
    <Screen
      title={t("Correct holder")}
      leading="close"
      footer={
        <>
          <InlineError message={save.problem?.message} />
          <Button
            label={t("Save correction")}
            loading={save.isRunning}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {onlyTool ? (
        <OneToolCard tool={onlyTool} />
      ) : (
        <Card padding="none">
          <ListRow
            title={toolCountText(tools.length)}
            leading={<ToolStack tools={tools} max={3} size={56} />}
          />
        </Card>
      )}
      {leftOut > 0 && <LeftOutBanner count={leftOut} why={whyLeftOut()} />}
      <DestinationField
        ref={toRef}
        purpose="correction"
        tools={tools}
        value={to}
        error={errors.to?.message}
        onChange={setTo}
      />
      <WorkplaceField to={to} tools={tools} value={atId} onChange={setAtId} />
      <FormTextField
        control={control}
        name="reason"
        label={t("Reason")}
        placeholder={t("Why the record was wrong")}
        hint={t("History shows this as a correction, with your name and the reason.")}
        multiline
      />
      <DiscardGuard
        guard={guard}
        title={t("Discard this correction?")}
        isSaving={save.isRunning}
        onDiscard={draft.drop}
      />
    </Screen>
  );
}
