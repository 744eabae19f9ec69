import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { useDraft } from "@/components/drafts/use-draft";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { changedFields } from "@/domain/fields";
import { type Project, projectDetailsSchema } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useFieldWork } from "@/hooks/use-outbox";

import { KindField } from "./kind-field";

const projectFormSchema = projectDetailsSchema.extend({
  /** The project as it was when an edit began. It is in the form so that a draft keeps it. */
  original: z.custom<Project | null>(),
});

/** Edits a project, or with none adds one. */
export function ProjectForm({ project }: { project: Project | null }): ReactElement {
  const call = useCall();
  const toast = useToast();
  const fieldWork = useFieldWork();
  const form = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: project?.name ?? "",
      kind: project?.kind ?? "job",
      address: project?.address ?? "",
      original: project,
    },
  });
  const draft = useDraft(form);
  const kind = useController({ control: form.control, name: "kind" }).field;
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const save = useAction(async ({ original, ...values }: z.infer<typeof projectFormSchema>) => {
    if (original) {
      const changes = changedFields(projectDetailsSchema, original, values);
      await call("editProject", { projectId: original.id, changes });
    } else {
      await fieldWork.saveNewProject({ ...values, id: draft.id });
    }
    await draft.drop();
    toast(project ? t("Project saved") : t("Project added"));
    guard.leave();
  });
  const submit = form.handleSubmit((values) => save.run(values));
  const isNameTaken = save.problem?.code === "conflict";

  return (
    <Screen
      title={project ? t("Edit project") : t("New project")}
      leading="close"
      short
      footer={
        <>
          {!isNameTaken && <InlineError message={save.problem?.message} />}
          <Button
            label={t("Save project")}
            loading={save.isRunning}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {project && <NeedsSignal text={t("Changing a project needs a connection.")} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t("Name")}
        placeholder={t("A job site, a yard or a truck")}
        error={isNameTaken ? save.problem?.message : undefined}
        autoFocus={!project}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={save.clearProblem}
        onSubmitEditing={() => form.setFocus("address")}
      />
      <KindField value={kind.value} onChange={kind.onChange} />
      <FormTextField
        control={form.control}
        name="address"
        label={t("Address (optional)")}
        hint={t("The crew can open it in their maps app.")}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <DiscardGuard guard={guard} isSaving={save.isRunning} onDiscard={draft.drop} />
    </Screen>
  );
}
