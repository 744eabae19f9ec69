import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import type { Member } from "@/domain/company/member";
import { formatCount } from "@/domain/language/numbers";

interface RemovalWarningsProps {
  member: Member;
  isMe: boolean;
  isPayer: boolean;
  toolCount: number;
  inviteCount: number;
}

/** What else changes when this member leaves or is removed. */
export function RemovalWarnings({
  member,
  isMe,
  isPayer,
  toolCount,
  inviteCount,
}: RemovalWarningsProps): ReactElement {
  return (
    <>
      {isPayer && (
        <Banner
          tone="amber"
          icon="credit-card"
          title={isMe ? "You pay for Pro" : `${member.name} pays for Pro`}
          text={
            isMe
              ? "Leaving doesn't stop the charges. Cancel in your app store, and ask another admin to subscribe."
              : "They are charged until they cancel in their app store. To keep Pro after that, subscribe in Plan."
          }
        />
      )}
      {toolCount > 0 && (
        <Banner
          tone="amber"
          icon="handyman"
          title={`${formatCount(toolCount, "tool")} will need a holder`}
          text="An admin can move them all in one transfer."
        />
      )}
      {inviteCount > 0 && (
        <Banner
          tone="amber"
          icon="unsubscribe"
          title={`${formatCount(inviteCount, "invite")} will be revoked`}
          text="An invite stops working when its sender is off the crew. An admin can send a new one."
        />
      )}
    </>
  );
}
