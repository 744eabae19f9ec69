import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { isRetryable } from "@/domain/app-error";
import { operations } from "@/domain/operations";
import { useAction } from "@/hooks/use-action";

import { useSignIn } from "./use-sign-in";

interface EmailFormProps {
  lastEmail: string;
  onSent: (email: string) => void;
}

export function EmailForm({ lastEmail, onSent }: EmailFormProps): ReactElement {
  const { requestCode } = useSignIn();
  const form = useForm({
    resolver: zodResolver(operations.requestSignInCode.input),
    defaultValues: { email: lastEmail },
  });
  const send = useAction(async (email: string) => {
    await requestCode(email);
    onSent(email);
  });
  const submit = form.handleSubmit(({ email }) => send.run(email));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={send.clearProblem}
        onSubmitEditing={() => void submit()}
      />
      <InlineError message={send.problem?.message} />
      <Button
        label={send.problem && isRetryable(send.problem) ? "Try again" : "Email me a code"}
        loading={send.isRunning}
        onPress={() => void submit()}
      />
      {send.problem?.code === "too-many" && (
        <Button
          label="I already have a code"
          variant="link"
          size="medium"
          onPress={() => void form.handleSubmit(({ email }) => onSent(email))()}
        />
      )}
    </>
  );
}
