import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { t } from "@/domain/language/words";
import { type InputOf, operations } from "@/domain/operations";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { ownNameField } from "./own-name-field";

/** The app moves on by itself, once the server says that the user has a company. */
export function CreateCompanyForm(): ReactElement {
  const call = useCall();
  const form = useForm({
    resolver: zodResolver(operations.createCompany.input),
    defaultValues: { companyName: "", memberName: "" },
  });
  const create = useAction((names: InputOf<"createCompany">) => call("createCompany", names));
  const submit = form.handleSubmit((names) => create.run(names));

  return (
    <>
      <FormTextField
        control={form.control}
        name="companyName"
        label={t("Company name")}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("memberName")}
      />
      <FormTextField
        control={form.control}
        {...ownNameField()}
        onSubmitEditing={() => void submit()}
      />
      <InlineError message={create.problem?.message} />
      <Button
        label={t("Create company")}
        loading={create.isRunning}
        onPress={() => void submit()}
      />
    </>
  );
}
