import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { NeedsSignal } from "@/components/sync/needs-signal";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import type { Project } from "@/domain/holders/project";
import { type InputOf, operations } from "@/domain/operations";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";

/** Edits a project, or with none adds one. */
export function ProjectForm({ project }: { project: Project | null }): ReactElement {
  const call = useCall();
  const toast = useToast();
  const { services } = useWorkspace();
  const [projectId] = useState(() => project?.id ?? services.newId());
  const form = useForm({
    resolver: zodResolver(operations.saveProject.input),
    defaultValues: { projectId, name: project?.name ?? "", address: project?.address ?? "" },
  });
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const save = useAction(async (values: InputOf<"saveProject">) => {
    await call("saveProject", values);
    toast(project ? "Project saved" : "Project added");
    guard.leave();
  });
  const submit = form.handleSubmit((values) => save.run(values));
  const isNameTaken = save.problem?.code === "conflict";

  return (
    <Screen
      title={project ? "Edit project" : "New project"}
      leading="close"
      short
      footer={
        <>
          {!isNameTaken && <InlineError message={save.problem?.message} />}
          <Button label="Save project" loading={save.isRunning} onPress={() => void submit()} />
        </>
      }
    >
      <NeedsSignal text="Saving a project needs a connection." />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="A job site, a yard or a truck"
        error={isNameTaken ? save.problem?.message : undefined}
        autoFocus={!project}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={save.clearProblem}
        onSubmitEditing={() => form.setFocus("address")}
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Address (optional)"
        hint="The crew can open it in their maps app."
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <DiscardGuard guard={guard} isSaving={save.isRunning} />
    </Screen>
  );
}
