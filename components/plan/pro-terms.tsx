import type { ReactElement } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import type { Subscription } from "@/domain/plan/subscription";
import { useMemberName } from "@/hooks/use-member-name";

export function ProTerms({
  subscription: { paidBy },
}: {
  subscription: Subscription;
}): ReactElement {
  const nameOf = useMemberName();
  return (
    <Section label="Good to know">
      <RowGroup>
        <ListRow
          icon="event-seat"
          tone="grey"
          title="One seat a person"
          subtitle="Someone new needs a free seat to join. Removing a person frees theirs."
        />
        {paidBy !== null && (
          <ListRow
            icon="credit-card"
            tone="grey"
            title={`Paid for by ${nameOf(paidBy)}`}
            subtitle="To cancel, open Subscriptions in the app store account that pays."
          />
        )}
        <ListRow
          icon="verified-user"
          tone="grey"
          title="If Pro ends, nothing is lost"
          subtitle={`Every tool stays, with its history. Only adding past ${FREE_TOOL_LIMIT} stops.`}
        />
      </RowGroup>
    </Section>
  );
}
