import type { ReactElement } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import type { Subscription } from "@/domain/plan/subscription";
import { useDirectory, useMe } from "@/hooks/use-company-view";

export function ProTerms({
  subscription: { paidBy },
}: {
  subscription: Subscription;
}): ReactElement {
  const me = useMe();
  const directory = useDirectory();
  const hasPayerLeft = paidBy !== null && !directory.members.get(paidBy)?.active;
  return (
    <Section label={t("Good to know")}>
      <RowGroup>
        <ListRow
          icon="event-seat"
          tone="grey"
          title={t("One seat a person")}
          subtitle={t("Someone new needs a free seat to join. Removing a person frees theirs.")}
        />
        {paidBy !== null && (
          <ListRow
            icon="credit-card"
            tone={hasPayerLeft ? "amber" : "grey"}
            title={
              paidBy === me.id
                ? t("Paid for by you")
                : t("Paid for by {{name}}", {
                    name: holderName({ type: "member", id: paidBy }, directory),
                  })
            }
            subtitle={
              hasPayerLeft
                ? t(
                    "They are off the crew, and Pro ends if they cancel. Change seats to pay for it yourself.",
                  )
                : t("To cancel, open Subscriptions in the app store account that pays.")
            }
          />
        )}
        <ListRow
          icon="verified-user"
          tone="grey"
          title={t("If Pro ends, nothing is lost")}
          subtitle={t("Every tool stays, with its history. Only adding past {{limit}} stops.", {
            limit: FREE_TOOL_LIMIT,
          })}
        />
      </RowGroup>
    </Section>
  );
}
