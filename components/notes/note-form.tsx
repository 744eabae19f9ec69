import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";

import { useDraft } from "@/components/drafts/use-draft";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { noteEntrySchema } from "@/domain/records/kinds/note";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useFieldWork } from "@/hooks/use-outbox";

const noteFormSchema = noteEntrySchema.pick({ text: true });

export function NoteForm({ tool, onSaved }: { tool: Tool; onSaved: () => void }): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: "" },
  });
  const { control, handleSubmit } = form;
  const draft = useDraft(form);
  const guard = useDiscardGuard(useFormState({ control }).isDirty);
  const save = useAction(async (text: string) => {
    await fieldWork.saveRecords([{ kind: "note", id: draft.id, toolId: tool.id, text }]);
    await draft.drop();
    toast(t("Note saved"));
    guard.leave(onSaved);
  });
  const submit = handleSubmit(({ text }) => save.run(text));

  return (
    <Screen
      title={t("Add note")}
      subtitle={tool.name}
      leading="close"
      short
      footer={
        <>
          <InlineError message={save.problem?.message} />
          <Button label={t("Save note")} loading={save.isRunning} onPress={() => void submit()} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t("Note")}
        placeholder={t("What should the next person know?")}
        hint={t("Everyone on the crew can read it.")}
        multiline
        autoFocus
      />
      <DiscardGuard guard={guard} title={t("Discard this note?")} onDiscard={draft.drop} />
    </Screen>
  );
}
