import { type ReactElement, useState } from "react";

import { CountFirstButton } from "@/components/counts/count-first-button";
import { useInvites } from "@/components/invites/use-invites";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import type { Member } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useMe } from "@/hooks/use-company-view";
import { useSubscription } from "@/hooks/use-subscription";

import { RemovalWarnings } from "./removal-warnings";

interface RemoveMemberButtonProps {
  member: Member;
  toolCount: number;
}

export function RemoveMemberButton({ member, toolCount }: RemoveMemberButtonProps): ReactElement {
  const call = useCall();
  const toast = useToast();
  const isMe = useMe().id === member.id;
  const subscription = useSubscription();
  const theirInvites = useInvites().open.filter(({ invitedBy }) => invitedBy === member.id);
  const [isOpen, setOpen] = useState(false);
  const remove = useAction(async () => {
    await call("removeMember", { memberId: member.id });
    setOpen(false);
    if (!isMe) toast(t("Removed from the crew"));
  });

  const question = isMe
    ? {
        title: t("Leave the company?"),
        message: t("You lose access at once, and will need a new invite to come back."),
        confirmLabel: t("Leave company"),
      }
    : {
        title: t("Remove {{name}}?", { name: member.name }),
        message: t(
          "They lose access at once, and work that their phone hasn't sent stays unsent. Their name stays in history.",
        ),
        confirmLabel: t("Remove from crew"),
      };

  return (
    <>
      <Button
        label={isMe ? t("Leave") : t("Remove")}
        variant="dangerQuiet"
        size="medium"
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        {...question}
        visible={isOpen}
        destructive
        loading={remove.isRunning}
        error={remove.problem?.message}
        onConfirm={() => void remove.run()}
        onClose={() => setOpen(false)}
        onClosed={remove.clearProblem}
      >
        <RemovalWarnings
          member={member}
          isMe={isMe}
          isPayer={subscription?.status === "active" && subscription.paidBy === member.id}
          toolCount={toolCount}
          inviteCount={theirInvites.length}
        />
        <CountFirstButton holderId={member.id} onPress={() => setOpen(false)} />
      </ConfirmSheet>
    </>
  );
}
