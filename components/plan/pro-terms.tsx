import type { ReactElement } from "react";

import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import type { Subscription } from "@/domain/plan/subscription";
import { useDirectory } from "@/hooks/use-company-view";
import { useMemberName } from "@/hooks/use-member-name";

export function ProTerms({
  subscription: { paidBy },
}: {
  subscription: Subscription;
}): ReactElement {
  const nameOf = useMemberName();
  const { members } = useDirectory();
  const hasPayerLeft = paidBy !== null && !members.get(paidBy)?.active;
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
            tone={hasPayerLeft ? "amber" : "grey"}
            title={`Paid for by ${nameOf(paidBy)}`}
            subtitle={
              hasPayerLeft
                ? "They are off the crew, and Pro ends if they cancel. Change seats to pay for it yourself."
                : "To cancel, open Subscriptions in the app store account that pays."
            }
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
