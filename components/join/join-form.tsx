import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { ownNameField } from "@/components/start/own-name-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { t } from "@/domain/language/words";
import { type InputOf, operations } from "@/domain/operations";
import type { Action } from "@/hooks/use-action";

interface JoinFormProps {
  code: string;
  /** The name of the user's own empty company, which joining deletes. */
  companyToDrop: string | null;
  join: Action<[InputOf<"joinCompany">]>;
}

export function JoinForm({ code, companyToDrop, join }: JoinFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(operations.joinCompany.input),
    defaultValues: { code, memberName: "", dropsCompany: companyToDrop !== null },
  });
  const submit = form.handleSubmit((values) => join.run(values));
  const joinLabel = companyToDrop === null ? t("Join the crew") : t("Delete it and join");

  return (
    <>
      {companyToDrop !== null && (
        <Banner
          tone="amber"
          icon="domain-disabled"
          title={t("Joining deletes {{companyToDrop}}", { companyToDrop })}
          text={t("An account has one company. Yours has no tools, projects or other crew.")}
        />
      )}
      <FormTextField
        control={form.control}
        {...ownNameField()}
        onSubmitEditing={() => void submit()}
      />
      {join.problem?.code === "seat-limit" ? (
        <Banner
          tone="amber"
          icon="event-seat"
          title={t("No free seat")}
          text={join.problem.message}
        />
      ) : (
        <InlineError message={join.problem?.message} />
      )}
      <Button
        label={join.problem ? t("Try again") : joinLabel}
        loading={join.isRunning}
        onPress={() => void submit()}
      />
    </>
  );
}
