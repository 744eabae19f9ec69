import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import { Text } from "@/components/ui/text";
import { currentLocale, LANGUAGE_CODES, LANGUAGES } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { INVITE_LIFETIME_DAYS } from "@/domain/limits";
import { type InputOf, operations, type OutputOf } from "@/domain/operations";
import { MAIL_CALL } from "@/domain/operations/operation";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { ContactButton } from "./contact-button";

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({
  value,
  label: LANGUAGES[value].ownName,
}));

interface InviteFormProps {
  email: string;
  onSent: (invite: OutputOf<"sendInvite">) => void;
}

export function InviteForm({ email, onSent }: InviteFormProps): ReactElement {
  const call = useCall();
  const form = useForm({
    resolver: zodResolver(operations.sendInvite.input),
    defaultValues: { email, language: currentLocale().language },
  });
  const guard = useDiscardGuard(Boolean(useFormState({ control: form.control }).dirtyFields.email));
  const send = useAction(async (invite: InputOf<"sendInvite">) => {
    onSent(await call("sendInvite", invite, MAIL_CALL));
    form.reset({ ...invite, email: "" });
    Keyboard.dismiss();
  });
  const submit = form.handleSubmit((values) => send.run(values));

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
      <Text variant="label" tone="soft">
        {t("Language of the invite")}
      </Text>
      <Controller
        control={form.control}
        name="language"
        render={({ field }) => (
          <SegmentedTabs
            options={LANGUAGE_OPTIONS}
            value={field.value ?? currentLocale().language}
            onChange={field.onChange}
          />
        )}
      />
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
