import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";

import { useDraft } from "@/components/drafts/use-draft";
import { PhotoField } from "@/components/photos/photo-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { EntryOf } from "@/domain/records/history";
import { refusalMessageOf } from "@/domain/records/records";
import {
  blankServiceForm,
  correctionLinkTo,
  type RefusedService,
  serviceFormOf,
  serviceFormSchema,
  type ServiceWork,
  withCorrectionLink,
} from "@/domain/records/service-log";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useCurrency, useToday } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";

import { ServiceFields } from "./service-fields";

interface ServiceFormProps {
  tool: Tool;
  /** An entry of the service log to correct. */
  logged?: EntryOf<"service">;
  /** An entry that the server refused, to send again. With neither, the form makes a new entry. */
  refused: RefusedService | null;
  onSaved: () => void;
}

export function ServiceForm({ tool, logged, refused, onSaved }: ServiceFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();
  const currency = useCurrency();
  const today = useToday();
  const start = logged ?? refused?.record;
  const link = logged
    ? correctionLinkTo(logged)
    : { corrects: refused?.record.corrects ?? undefined };
  const form = useForm({
    resolver: zodResolver(serviceFormSchema(today, currency)),
    defaultValues: start ? serviceFormOf(start, currency) : blankServiceForm(today),
  });
  const { control } = form;
  const draft = useDraft(form);
  const { isDirty } = useFormState({ control });
  const guard = useDiscardGuard(isDirty);
  const isRetired = tool.status === "retired";

  const save = useAction(async (work: ServiceWork) => {
    if (logged && !isDirty) return guard.leave(onSaved);
    const entry = {
      ...withCorrectionLink(work, link),
      kind: "service",
      id: draft.id,
      toolId: tool.id,
    } as const;
    if (refused) await fieldWork.correctRecord(refused.itemId, entry);
    else await fieldWork.saveRecords([entry]);
    await draft.drop();
    toast(link.corrects ? t("Entry corrected") : t("Service logged"));
    guard.leave(onSaved);
  });
  const submit = form.handleSubmit((work) => save.run(work));

  return (
    <Screen
      title={start ? t("Correct service entry") : t("Log service")}
      subtitle={tool.name}
      leading="close"
      footer={
        <>
          <InlineError message={save.problem?.message} />
          <Button
            label={link.corrects ? t("Save correction") : t("Save entry")}
            loading={save.isRunning}
            disabled={isRetired || draft.isAddingPhoto}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {isRetired && (
        <Banner
          tone="red"
          icon="archive"
          title={refusalMessageOf("tool-retired")}
          text={t("An admin has to restore it before service can be logged.")}
        />
      )}
      {refused && !isRetired && (
        <Banner
          tone="amber"
          icon="history"
          title={t("Why it was turned down")}
          text={refused.reason}
        />
      )}
      {logged && !isRetired && (
        <Banner
          tone="blue"
          icon="history"
          text={t("The log keeps the old entry. Totals use the correction.")}
        />
      )}
      <ServiceFields control={control} today={today} />
      <PhotoField
        control={control}
        name="photoKeys"
        draft={draft}
        label={t("Photo (optional)")}
        max={1}
        source="cameraOrLibrary"
      />
      <DiscardGuard guard={guard} onDiscard={draft.drop} />
    </Screen>
  );
}
