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
import { dayOf } from "@/domain/dates";
import { refusalMessageOf } from "@/domain/records/records";
import {
  blankServiceForm,
  type RefusedService,
  serviceFormSchema,
  type ServiceWork,
} from "@/domain/records/service-log";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useNow } from "@/hooks/use-now";
import { useFieldWork } from "@/hooks/use-outbox";

import { ServiceFields } from "./service-fields";

interface ServiceFormProps {
  tool: Tool;
  /** The entry to correct. Without one, the form makes a new entry. */
  refused: RefusedService | null;
  onSaved: () => void;
}

export function ServiceForm({ tool, refused, onSaved }: ServiceFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();
  const today = dayOf(useNow());
  const form = useForm({
    resolver: zodResolver(serviceFormSchema(today)),
    defaultValues: refused?.values ?? blankServiceForm(today),
  });
  const { control } = form;
  const draft = useDraft(form);
  const guard = useDiscardGuard(useFormState({ control }).isDirty);
  const isRetired = tool.status === "retired";

  const save = useAction(async (work: ServiceWork) => {
    const entry = { ...work, kind: "service", id: draft.id, toolId: tool.id } as const;
    if (refused) await fieldWork.correctRecord(refused.itemId, entry);
    else await fieldWork.saveRecords([entry]);
    await draft.drop();
    toast("Service logged");
    guard.leave(onSaved);
  });
  const submit = form.handleSubmit((work) => save.run(work));

  return (
    <Screen
      title={refused ? "Correct service entry" : "Log service"}
      subtitle={tool.name}
      leading="close"
      footer={
        <>
          <InlineError message={save.problem?.message} />
          <Button
            label="Save entry"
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
          text="An admin has to restore it before service can be logged."
        />
      )}
      {refused && !isRetired && (
        <Banner tone="amber" icon="history" title="Why it was turned down" text={refused.reason} />
      )}
      <ServiceFields control={control} today={today} />
      <PhotoField
        control={control}
        name="photoKeys"
        draft={draft}
        label="Photo (optional)"
        max={1}
        source="cameraOrLibrary"
      />
      <DiscardGuard guard={guard} onDiscard={draft.drop} />
    </Screen>
  );
}
