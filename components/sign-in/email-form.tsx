import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { isRetryable } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { operations } from "@/domain/operations";
import { useAction } from "@/hooks/use-action";

import { useTypedEmail } from "./typed-email";
import { useSignIn } from "./use-sign-in";

interface EmailFormProps {
  lastEmail: string;
  onAwaitCode: (email: string) => void;
}

export function EmailForm({ lastEmail, onAwaitCode }: EmailFormProps): ReactElement {
  const { requestCode } = useSignIn();
  const [typedEmail, setTypedEmail] = useTypedEmail();
  const form = useForm({
    resolver: zodResolver(operations.requestSignInCode.input.pick({ email: true })),
    defaultValues: { email: typedEmail || lastEmail },
  });

  function awaitCode(email: string): void {
    // The next person to sign in on this device starts with an empty field.
    setTypedEmail("");
    onAwaitCode(email);
  }

  const send = useAction(async (email: string) => {
    await requestCode(email);
    awaitCode(email);
  });
  const submit = form.handleSubmit(({ email }) => send.run(email));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t("Email")}
        placeholder={t("name@company.com")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          setTypedEmail(text);
          send.clearProblem();
        }}
        onSubmitEditing={() => void submit()}
      />
      <InlineError message={send.problem?.message} />
      <Button
        label={send.problem && isRetryable(send.problem) ? t("Try again") : t("Email me a code")}
        loading={send.isRunning}
        onPress={() => void submit()}
      />
      <Button
        label={t("I already have a code")}
        variant="link"
        size="medium"
        onPress={() => void form.handleSubmit(({ email }) => awaitCode(email))()}
      />
    </>
  );
}
