import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { OWN_NAME_FIELD } from "@/components/start/own-name-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { type InputOf, operations } from "@/domain/operations";
import type { Action } from "@/hooks/use-action";

interface JoinFormProps {
  code: string;
  join: Action<[InputOf<"joinCompany">]>;
}

export function JoinForm({ code, join }: JoinFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(operations.joinCompany.input),
    defaultValues: { code, memberName: "" },
  });
  const submit = form.handleSubmit((values) => join.run(values));

  return (
    <>
      <FormTextField
        control={form.control}
        {...OWN_NAME_FIELD}
        onSubmitEditing={() => void submit()}
      />
      {join.problem?.code === "seat-limit" ? (
        <Banner tone="amber" icon="event-seat" title="No free seat" text={join.problem.message} />
      ) : (
        <InlineError message={join.problem?.message} />
      )}
      <Button
        label={join.problem ? "Try again" : "Join the crew"}
        loading={join.isRunning}
        onPress={() => void submit()}
      />
    </>
  );
}
