import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { Sheet, type SheetProps } from "@/components/ui/sheets/sheet";
import { nameField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { type Action, useAction } from "@/hooks/use-action";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";

const nameFormSchema = z.object({ name: nameField });

interface NameSheetProps extends Pick<SheetProps, "visible" | "title" | "onClose"> {
  label: string;
  name: string;
  /** If it rejects, the sheet stays open with the reason and what was typed. */
  onSave: (name: string) => Promise<unknown>;
}

export function NameSheet({
  label,
  name,
  onSave,
  onClose,
  ...sheet
}: NameSheetProps): ReactElement {
  const save = useAction(async (newName: string) => {
    await onSave(newName);
    onClose();
  });

  return (
    <Sheet {...sheet} loading={save.isRunning} onClose={onClose} onClosed={save.clearProblem}>
      <NameForm label={label} name={name} save={save} />
    </Sheet>
  );
}

interface NameFormProps extends Pick<NameSheetProps, "label" | "name"> {
  save: Action<[string]>;
}

function NameForm({ label, name, save }: NameFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });
  const submit = form.handleSubmit((values) => save.run(values.name));
  useAskBeforeClosing(useFormState({ control: form.control }).isDirty);

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        error={save.problem?.message}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={save.clearProblem}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t("Save")} loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}
