import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { scrollIntoView } from "@/components/ui/fields/scroll-into-view";
import { t } from "@/domain/language/words";
import type { OutputOf } from "@/domain/operations";

import { LinkButtons } from "./link-buttons";
import { MAIL_PROBLEMS } from "./mail-problems";

export function SentInviteCard({ code, email, mail }: OutputOf<"sendInvite">): ReactElement {
  const card = useRef<View>(null);
  return (
    // On a small phone the form fills the screen, and this would appear out of sight.
    <View ref={card} onLayout={() => card.current && scrollIntoView(card.current)}>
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
    </View>
  );
}
