import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useDraft } from "@/components/drafts/use-draft";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import {
  hasFailed,
  type Round,
  roundEntries,
  roundFormSchema,
  saveRoundLabel,
} from "@/domain/due/inspection-round";
import type { ScheduledType } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import { canFail } from "@/domain/records/service-log";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useCompanyView, useToday } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";
import { spacing } from "@/theme";

import { InspectHeader } from "./inspect-header";
import { InspectRow } from "./inspect-row";
import { RemarksSheet } from "./remarks-sheet";
import { ScanMore } from "./scan-more";

interface InspectFormProps {
  firstToolIds: string[];
  firstType: ScheduledType;
  onSaved: () => void;
}

/** Logs one type of service for many tools, with one Save. */
export function InspectForm({ firstToolIds, firstType, onSaved }: InspectFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();
  const today = useToday();
  const form = useForm<Round>({
    resolver: zodResolver(roundFormSchema(today)),
    defaultValues: {
      type: firstType,
      date: today,
      toolIds: [...new Set(firstToolIds)],
      failedIds: [],
      comments: {},
      photos: {},
    },
  });
  const { control } = form;
  const draft = useDraft(form);
  const guard = useDiscardGuard(useFormState({ control }).isDirty);
  const [type, toolIds, failedIds] = useWatch({ control, name: ["type", "toolIds", "failedIds"] });
  const known = useCompanyView(
    useShallow((view) => toolIds.flatMap((id) => view.toolById(id) ?? [])),
  );
  const tools = known.filter(({ status }) => status !== "retired");
  const [remarks, setRemarks] = useState<{ tool: Tool; isOpen: boolean } | null>(null);

  const save = useAction(async (round: Round) => {
    await fieldWork.saveRecords(roundEntries(tools, round, draft.id));
    await draft.drop();
    toast(t("Service logged"));
    guard.leave(onSaved);
  });
  const submit = form.handleSubmit((round) => save.run(round));

  function setListed(list: "toolIds" | "failedIds", { id }: Tool, isListed: boolean): void {
    const others = form.getValues(list).filter((other) => other !== id);
    form.setValue(list, isListed ? [...others, id] : others, { shouldDirty: true });
  }

  function openRemarks(tool: Tool): void {
    form.setValue(`photos.${tool.id}`, form.getValues("photos")[tool.id] ?? []);
    setRemarks({ tool, isOpen: true });
  }

  return (
    <Screen
      title={t("Log service")}
      leading="close"
      body="list"
      footer={
        <>
          <InlineError message={save.problem?.message} />
          <Button
            label={saveRoundLabel(tools, { type, failedIds })}
            loading={save.isRunning}
            disabled={tools.length === 0 || draft.isAddingPhoto}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <ScreenList
        data={tools}
        keyExtractor={({ id }) => id}
        renderItem={({ item: tool }) => (
          <InspectRow
            control={control}
            tool={tool}
            isFailed={canFail(type) ? hasFailed(tool, { type, failedIds }) : null}
            onChange={(isFailed) => setListed("failedIds", tool, isFailed)}
            onOpen={() => openRemarks(tool)}
          />
        )}
        ListHeaderComponent={<InspectHeader control={control} tools={tools} />}
        ListFooterComponent={
          <ScanMore toolIds={toolIds} onAdd={(tool) => setListed("toolIds", tool, true)} />
        }
        ListFooterComponentStyle={styles.scanMore}
      />
      {remarks && (
        <RemarksSheet
          key={remarks.tool.id}
          visible={remarks.isOpen}
          control={control}
          draft={draft}
          tool={remarks.tool}
          onLeaveOut={() => setListed("toolIds", remarks.tool, false)}
          onClose={() => setRemarks({ ...remarks, isOpen: false })}
        />
      )}
      <DiscardGuard guard={guard} onDiscard={draft.drop} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanMore: { marginTop: spacing.md },
});
