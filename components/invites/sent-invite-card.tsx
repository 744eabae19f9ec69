import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { t } from "@/domain/language/words";
import type { OutputOf } from "@/domain/operations";

import { LinkButtons } from "./link-buttons";
import { MAIL_PROBLEMS } from "./mail-problems";

export function SentInviteCard({ code, email, mail }: OutputOf<"sendInvite">): ReactElement {
  return (
    <Card>
      {mail === "sent" ? (
        <Banner
          tone="green"
          icon="mark-email-read"
          title={t("Invite sent")}
          text={t("The link works only for {{email}}.", { email })}
        />
      ) : (
        <Banner
          tone="amber"
          icon="unsubscribe"
          title={MAIL_PROBLEMS[mail].title()}
          text={MAIL_PROBLEMS[mail].advice()}
        />
      )}
      <LinkButtons code={code} email={email} />
    </Card>
  );
}
