import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import type { OutputOf } from "@/domain/operations";

import { LinkButtons } from "./link-buttons";

export function SentInviteCard({ code, email, isMailed }: OutputOf<"sendInvite">): ReactElement {
  return (
    <Card>
      {isMailed ? (
        <Banner
          tone="green"
          icon="mark-email-read"
          title="Invite sent"
          text={`The link works only for ${email}.`}
        />
      ) : (
        <Banner
          tone="amber"
          icon="unsubscribe"
          title="The email didn't go out"
          text={`The invite is good. Pass its link on to ${email} yourself.`}
        />
      )}
      <LinkButtons code={code} email={email} />
    </Card>
  );
}
