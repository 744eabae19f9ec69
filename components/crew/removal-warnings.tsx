import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import type { Member } from "@/domain/company/member";
import { t } from "@/domain/language/words";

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
          title={isMe ? t("You pay for Pro") : t("{{name}} pays for Pro", { name: member.name })}
          text={
            isMe
              ? t(
                  "Leaving doesn't stop the charges. Cancel in your app store, and ask another admin to subscribe.",
                )
              : t(
                  "They are charged until they cancel in their app store. To keep Pro after that, subscribe in Plan.",
                )
          }
        />
      )}
      <ToolsLeftBanner toolCount={toolCount} />
      {inviteCount > 0 && (
        <Banner
          tone="amber"
          icon="unsubscribe"
          title={t("{{count}} invites will be revoked", {
            count: inviteCount,
            defaultValue_one: "{{count}} invite will be revoked",
          })}
          text={t(
            "An invite stops working when its sender is off the crew. An admin can send a new one.",
          )}
        />
      )}
    </>
  );
}

export function ToolsLeftBanner({ toolCount }: { toolCount: number }): ReactElement | null {
  if (toolCount === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="handyman"
      title={t("{{count}} tools will need a holder", {
        count: toolCount,
        defaultValue_one: "{{count}} tool will need a holder",
      })}
      text={t("An admin can move them all in one transfer.")}
    />
  );
}
