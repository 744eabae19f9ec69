import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/fields/text-field";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheets/sheet";
import { AppError, problemOf } from "@/domain/app-error";
import { type PastedAddress, readPastedAddresses } from "@/domain/company/pasted-addresses";
import type { Language } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { MAIL_CALL } from "@/domain/operations/operation";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import type { Tone } from "@/theme";

import { MAIL_PROBLEMS } from "./mail-problems";
import { NamesakeChoice } from "./namesake-choice";
import { useNamesakes } from "./use-namesakes";

interface Outcome {
  text: string;
  kind: "sent" | "notMailed" | "notInvited";
  message: string;
}

const LOOKS: Record<Outcome["kind"], { icon: IconName; tone: Tone }> = {
  sent: { icon: "mark-email-read", tone: "green" },
  notMailed: { icon: "unsubscribe", tone: "amber" },
  notInvited: { icon: "error-outline", tone: "red" },
};

interface PasteAddressesButtonProps {
  language: Language | undefined;
  /** What is in the box. After a send, that is only what was not invited. */
  pasted: string;
  onChange: (pasted: string) => void;
}

export function PasteAddressesButton({
  language,
  pasted,
  onChange,
}: PasteAddressesButtonProps): ReactElement {
  const call = useCall();
  const [isOpen, setOpen] = useState(false);
  const [outcomes, setOutcomes] = useState<readonly Outcome[]>([]);
  const questionFor = useNamesakes();
  const addresses = readPastedAddresses(pasted);
  const questions = addresses
    .flatMap(({ email, name }) => (email && name ? { email, ...questionFor(email, name) } : []))
    .filter(({ people }) => people.length > 0);

  async function invite({ text, email, name }: PastedAddress): Promise<Outcome> {
    if (!email) return { text, kind: "notInvited", message: t("This is not an email address.") };
    const personId = questions.find((each) => each.email === email)?.personId ?? undefined;
    try {
      const { mail } = await call("sendInvite", { email, name, personId, language }, MAIL_CALL);
      return mail === "sent"
        ? { text, kind: "sent", message: t("Invite sent") }
        : { text, kind: "notMailed", message: MAIL_PROBLEMS[mail].title() };
    } catch (error) {
      return { text, kind: "notInvited", message: problemOf(error).message };
    }
  }

  const send = useAction(async () => {
    if (addresses.length === 0) throw new AppError("invalid", t("Paste at least one address."));
    Keyboard.dismiss();

    const done: Outcome[] = [];
    // One at a time, since each invite adds to the company's one daily count.
    for (const address of addresses) {
      done.push(await invite(address));
      setOutcomes([...done]);
    }
    const left = done.filter(({ kind }) => kind === "notInvited");
    onChange(left.map(({ text }) => text).join("\n"));
  });
  const isFinished = outcomes.length > 0 && pasted === "";

  return (
    <>
      <Button
        label={t("Paste many addresses")}
        variant="tinted"
        size="medium"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t("Invite many")}
        loading={send.isRunning}
        onClose={() => setOpen(false)}
        onClosed={() => setOutcomes([])}
      >
        {!isFinished && (
          <>
            <TextField
              label={t("Addresses")}
              placeholder={t("Sam Lee <sam@company.com>")}
              hint={t("One on each line, or with commas between them. Names are optional.")}
              error={send.problem?.message}
              value={pasted}
              multiline
              readOnly={send.isRunning}
              autoComplete="off"
              autoCapitalize="none"
              autoCorrect={false}
              onChangeText={(text) => {
                send.clearProblem();
                onChange(text);
              }}
            />
            {!send.isRunning &&
              questions.map(({ email, ...question }) => (
                <NamesakeChoice
                  key={email}
                  label={t("Who is {{email}}?", { email })}
                  question={question}
                />
              ))}
            <Button
              label={t("Send invites")}
              icon="send"
              loading={send.isRunning}
              onPress={() => void send.run()}
            />
          </>
        )}
        {outcomes.length > 0 && (
          <RowGroup>
            {outcomes.map(({ text, kind, message }, position) => (
              <ListRow key={position} {...LOOKS[kind]} title={text} subtitle={message} />
            ))}
          </RowGroup>
        )}
        {isFinished && <Button label={t("Done")} onPress={() => setOpen(false)} />}
      </Sheet>
    </>
  );
}
