import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { AppError } from "@/domain/app-error";
import type { Invite } from "@/domain/company/invite";
import { t } from "@/domain/language/words";
import { MAIL_CALL } from "@/domain/operations/operation";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { LinkButtons } from "./link-buttons";
import { MAIL_PROBLEMS } from "./mail-problems";

interface InviteSheetProps {
  visible: boolean;
  invite: Invite;
  status: string;
  onChanged: () => void;
  onClose: () => void;
}

export function InviteSheet({
  visible,
  invite: { code, email },
  status,
  onChanged,
  onClose,
}: InviteSheetProps): ReactElement {
  const call = useCall();
  const toast = useToast();

  function finish(message: string): void {
    onChanged();
    onClose();
    toast(message);
  }

  const resend = useAction(async () => {
    const { mail } = await call("sendInvite", { email }, MAIL_CALL);
    if (mail !== "sent") throw new AppError("mail-failed", MAIL_PROBLEMS[mail].advice());
    finish(t("Invite sent again"));
  });
  const revoke = useAction(async () => {
    await call("revokeInvite", { code });
    finish(t("Invite revoked"));
  });

  function clearProblems(): void {
    resend.clearProblem();
    revoke.clearProblem();
  }

  return (
    <Sheet
      visible={visible}
      title={email}
      loading={resend.isRunning || revoke.isRunning}
      onClose={onClose}
      onClosed={clearProblems}
    >
      <Text tone="soft">{status}</Text>
      <LinkButtons code={code} email={email} />
      <InlineError message={(revoke.problem ?? resend.problem)?.message} />
      <Button
        label={t("Resend email")}
        icon="send"
        loading={resend.isRunning}
        disabled={revoke.isRunning}
        onPress={() => void resend.run()}
      />
      <Button
        label={t("Revoke invite")}
        variant="dangerQuiet"
        size="medium"
        loading={revoke.isRunning}
        disabled={resend.isRunning}
        onPress={() => void revoke.run()}
      />
    </Sheet>
  );
}
