import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { AppError } from "@/domain/app-error";
import type { Invite } from "@/domain/invite";
import { INVITE_CALL } from "@/domain/operations/company";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { LinkButtons } from "./link-buttons";

interface InviteSheetProps {
  visible: boolean;
  invite: Invite;
  status: string;
  onChanged: () => void;
  onClose: () => void;
}

export function InviteSheet({
  visible,
  invite,
  status,
  onChanged,
  onClose,
}: InviteSheetProps): ReactElement {
  const toast = useToast();

  function finish(message: string): void {
    onChanged();
    onClose();
    toast(message);
  }

  return (
    <Sheet visible={visible} title={invite.email} onClose={onClose}>
      <Text tone="soft">{status}</Text>
      <InviteActions invite={invite} onDone={finish} />
    </Sheet>
  );
}

interface InviteActionsProps {
  invite: Invite;
  onDone: (message: string) => void;
}

function InviteActions({ invite: { code, email }, onDone }: InviteActionsProps): ReactElement {
  const call = useCall();
  const resend = useAction(async () => {
    const { isMailed } = await call("sendInvite", { email }, INVITE_CALL);
    if (!isMailed)
      throw new AppError("unexpected", "The email didn't go out. Pass the link on yourself.");
    onDone("Invite sent again");
  });
  const revoke = useAction(async () => {
    await call("revokeInvite", { code });
    onDone("Invite revoked");
  });

  return (
    <>
      <LinkButtons code={code} email={email} />
      <InlineError message={(revoke.problem ?? resend.problem)?.message} />
      <Button
        label="Resend email"
        icon="send"
        loading={resend.isRunning}
        disabled={revoke.isRunning}
        onPress={() => void resend.run()}
      />
      <Button
        label="Revoke invite"
        variant="dangerQuiet"
        size="medium"
        loading={revoke.isRunning}
        disabled={resend.isRunning}
        onPress={() => void revoke.run()}
      />
    </>
  );
}
