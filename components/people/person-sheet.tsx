import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet, type SheetProps } from "@/components/ui/sheets/sheet";
import { type PersonDetails, personDetailsSchema } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import { type Action, useAction } from "@/hooks/use-action";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";

interface PersonSheetProps extends Pick<SheetProps, "visible" | "title" | "onClose"> {
  details: PersonDetails;
  /** If it rejects, the sheet stays open with the reason and what was typed. */
  onSave: (details: PersonDetails) => Promise<unknown>;
}

export function PersonSheet({ details, onSave, ...sheet }: PersonSheetProps): ReactElement {
  const save = useAction(async (typed: PersonDetails) => {
    await onSave(typed);
    sheet.onClose();
  });

  return (
    <Sheet {...sheet} loading={save.isRunning} onClosed={save.clearProblem}>
      <PersonForm details={details} save={save} />
    </Sheet>
  );
}

interface PersonFormProps {
  details: PersonDetails;
  save: Action<[PersonDetails]>;
}

function PersonForm({ details, save }: PersonFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(personDetailsSchema),
    defaultValues: details,
  });
  const submit = handleSubmit((typed) => save.run(typed));
  useAskBeforeClosing(useFormState({ control }).isDirty);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("Name")}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("Phone number (optional)")}
        inputMode="tel"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="firm"
        label={t("Firm (optional)")}
        hint={t("If they work for another company.")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <InlineError message={save.problem?.message} />
      <Button label={t("Save person")} loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}
