import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { nameField } from "@/domain/fields";
import { useAction } from "@/hooks/use-action";

const nameFormSchema = z.object({ name: nameField });

interface NameFormProps {
  label: string;
  name: string;
  /** If it rejects, the sheet stays open with the reason and what was typed. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

type NameSheetProps = NameFormProps & Pick<SheetProps, "visible" | "title">;

export function NameSheet({ visible, title, ...form }: NameSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}

function NameForm({ label, name, onSave, onClose }: NameFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });
  const save = useAction(async (newName: string) => {
    await onSave(newName);
    onClose();
  });
  const submit = form.handleSubmit((values) => save.run(values.name));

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
      <Button label="Save" loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}
