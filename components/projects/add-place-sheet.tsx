import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import type { Holder } from "@/domain/holders/holder";
import { type ProjectDetails, projectDetailsSchema } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useNewId } from "@/hooks/use-new-id";
import { useFieldWork } from "@/hooks/use-outbox";

import { KindField } from "./kind-field";

interface AddPlaceFormProps {
  /** What the name field starts with. */
  name: string;
  onAdded: (place: Holder) => void;
  onClose: () => void;
}

/** Adds a project without leaving another form. It needs no signal. */
export function AddPlaceSheet({
  visible,
  ...form
}: AddPlaceFormProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} title={t("New place")} onClose={form.onClose}>
      <AddPlaceForm {...form} />
    </Sheet>
  );
}

function AddPlaceForm({ name, onAdded, onClose }: AddPlaceFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const id = useNewId();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(projectDetailsSchema),
    defaultValues: { name, kind: "job", address: "" },
  });
  const kind = useController({ control, name: "kind" }).field;
  const save = useAction(async (details: ProjectDetails) => {
    await fieldWork.saveNewProject({ ...details, id });
    onClose();
    onAdded({ type: "project", id });
  });
  const submit = handleSubmit((details) => save.run(details));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("Name")}
        placeholder={t("A job site, a yard or a truck")}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={save.clearProblem}
      />
      <KindField value={kind.value} onChange={kind.onChange} />
      <InlineError message={save.problem?.message} />
      <Button label={t("Save place")} loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}
