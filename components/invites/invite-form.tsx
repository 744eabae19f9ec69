import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useForm, useFormState, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/fields/field";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { DiscardGuard, useDiscardGuard } from "@/components/ui/sheets/discard-guard";
import type { Person } from "@/domain/holders/person";
import { currentLocale, LANGUAGE_CODES, LANGUAGES } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { INVITE_LIFETIME_DAYS } from "@/domain/limits";
import { type InputOf, operations, type OutputOf } from "@/domain/operations";
import { MAIL_CALL } from "@/domain/operations/operation";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { ContactButton } from "./contact-button";
import { NamesakeChoice } from "./namesake-choice";
import { PasteAddressesButton } from "./paste-addresses-button";
import { useNamesakes } from "./use-namesakes";

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({
  value,
  label: LANGUAGES[value].ownName,
}));

interface InviteFormProps {
  email: string;
  /** The person with no login who is being invited, if the admin came from their page. */
  person: Person | undefined;
  onSent: (invite: OutputOf<"sendInvite">) => void;
}

export function InviteForm({ email, person, onSent }: InviteFormProps): ReactElement {
  const call = useCall();
  const form = useForm({
    resolver: zodResolver(operations.sendInvite.input),
    defaultValues: { email, name: "", language: currentLocale().language },
  });
  const [pasted, setPasted] = useState("");
  const language = useWatch({ control: form.control, name: "language" });
  const name = useWatch({ control: form.control, name: "name" }) ?? "";
  const questionFor = useNamesakes();
  const namesakes = questionFor(name, name);
  const { dirtyFields } = useFormState({ control: form.control });
  const guard = useDiscardGuard([dirtyFields.email, dirtyFields.name, pasted].some(Boolean));
  const send = useAction(async (invite: InputOf<"sendInvite">) => {
    const personId = person?.id ?? namesakes.personId ?? undefined;
    onSent(await call("sendInvite", { ...invite, personId }, MAIL_CALL));
    form.reset({ ...invite, email: "", name: "" });
    Keyboard.dismiss();
  });
  const submit = form.handleSubmit((values) => send.run(values));

  function fillIn(address: string): void {
    send.clearProblem();
    form.setValue("email", address, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      {person && (
        <Banner
          tone="blue"
          icon="person"
          title={t("Invite {{name}}", { name: person.name })}
          text={t("When they join, they keep their tools and history.")}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t("Email")}
        placeholder={t("name@company.com")}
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
      {!person && (
        <FormTextField
          control={form.control}
          name="name"
          label={t("Name (optional)")}
          hint={t("With a name, they can hold tools before they join.")}
          readOnly={send.isRunning}
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      {namesakes.people.length > 0 && !send.isRunning && (
        <NamesakeChoice label={t("Is it someone who is in Crew already?")} question={namesakes} />
      )}
      <Field label={t("Language of the invite")}>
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
      </Field>
      <Button
        label={t("Send invite")}
        icon="send"
        loading={send.isRunning}
        onPress={() => void submit()}
      />
      {!person && <PasteAddressesButton language={language} pasted={pasted} onChange={setPasted} />}
      <DiscardGuard
        guard={guard}
        isSaving={send.isRunning}
        title={t("Discard this invite?")}
        message={t("It hasn't been sent.")}
      />
    </Card>
  );
}
