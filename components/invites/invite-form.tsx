import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { t } from "@/domain/language/words";
import { INVITE_LIFETIME_DAYS } from "@/domain/limits";
import { operations, type OutputOf } from "@/domain/operations";
import { MAIL_CALL } from "@/domain/operations/operation";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { ContactButton } from "./contact-button";

interface InviteFormProps {
  email: string;
  onSent: (invite: OutputOf<"sendInvite">) => void;
}

export function InviteForm({ email, onSent }: InviteFormProps): ReactElement {
  const call = useCall();
  const form = useForm({
    resolver: zodResolver(operations.sendInvite.input),
    defaultValues: { email },
  });
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const send = useAction(async (address: string) => {
    onSent(await call("sendInvite", { email: address }, MAIL_CALL));
    form.reset({ email: "" });
    Keyboard.dismiss();
  });
  const submit = form.handleSubmit((values) => send.run(values.email));

  function fillIn(address: string): void {
    send.clearProblem();
    form.setValue("email", address, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="email"
        label={t("Email")}
        placeholder="name@company.com"
        hint={t("They join as field crew. The link lasts {{days}} days.", {
          days: INVITE_LIFETIME_DAYS,
        })}
        error={send.problem?.message}
        readOnly={send.isRunning}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={send.clearProblem}
        onSubmitEditing={() => void submit()}
      />
      <ContactButton onPicked={fillIn} />
      <Button
        label={t("Send invite")}
        icon="send"
        loading={send.isRunning}
        onPress={() => void submit()}
      />
      <DiscardGuard
        guard={guard}
        isSaving={send.isRunning}
        title={t("Discard this invite?")}
        message={t("It hasn't been sent.")}
      />
    </Card>
  );
}
