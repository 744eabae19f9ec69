import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import type { Holder } from "@/domain/holders/holder";
import { type PersonDetails, personDetailsSchema } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useNewId } from "@/hooks/use-new-id";
import { useFieldWork } from "@/hooks/use-outbox";

interface NewPersonFormProps {
  /** What the name field starts with. */
  name: string;
  onAdded: (person: Holder) => void;
  onClose: () => void;
}

/** Adds someone with no login without leaving another form. It needs no signal. */
export function NewPersonSheet({
  visible,
  ...form
}: NewPersonFormProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} title={t("New person")} onClose={form.onClose}>
      <NewPersonForm {...form} />
    </Sheet>
  );
}

function NewPersonForm({ name, onAdded, onClose }: NewPersonFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const id = useNewId();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(personDetailsSchema),
    defaultValues: { name, phone: "", firm: "" },
  });
  const save = useAction(async (details: PersonDetails) => {
    await fieldWork.saveNewPerson({ ...details, id });
    onClose();
    onAdded({ type: "person", id });
  });
  const submit = handleSubmit((details) => save.run(details));

  return (
    <>
      <FormTextField control={control} name="name" label={t("Name")} autoCapitalize="words" />
      <FormTextField control={control} name="phone" label={t("Phone (optional)")} inputMode="tel" />
      <FormTextField
        control={control}
        name="firm"
        label={t("Firm (optional)")}
        autoCapitalize="words"
      />
      <InlineError message={save.problem?.message} />
      <Button label={t("Save person")} loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}
