import { type ReactElement, useState } from "react";

import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { type Invite, inviteStateOf } from "@/domain/company/invite";
import { formatSince } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import { useDirectory } from "@/hooks/use-company-view";
import type { Tone } from "@/theme";

import { InviteSheet } from "./invite-sheet";
import { MAIL_PROBLEMS } from "./mail-problems";

interface InviteRowProps {
  invite: Invite;
  now: number;
  areSeatsFull: boolean;
  onChanged: () => void;
}

function describe({ invite, now, areSeatsFull }: InviteRowProps): {
  icon: IconName;
  tone: Tone;
  subtitle: string;
} {
  if (inviteStateOf(invite, now) === "expired") {
    return { icon: "schedule", tone: "grey", subtitle: t("Expired. Resend it to renew the link.") };
  }
  if (invite.metSeatLimit && areSeatsFull) {
    return {
      icon: "event-seat",
      tone: "amber",
      subtitle: t("Tried to join, but no seat is free."),
    };
  }
  if (invite.metSeatLimit) {
    return {
      icon: "event-seat",
      tone: "green",
      subtitle: t("A seat is free. Ask them to try again."),
    };
  }
  if (invite.mail !== null && invite.mail !== "sent") {
    return { icon: "unsubscribe", tone: "amber", subtitle: MAIL_PROBLEMS[invite.mail].title() };
  }
  const since = formatSince(invite.sentAt, now);
  return {
    icon: "mail-outline",
    tone: "blue",
    subtitle:
      invite.mail === "sent" ? t("Sent {{since}}", { since }) : t("Invited {{since}}", { since }),
  };
}

export function InviteRow(props: InviteRowProps): ReactElement {
  const { invite, onChanged } = props;
  const [isOpen, setOpen] = useState(false);
  const description = describe(props);
  const directory = useDirectory();
  const person = directory.people.get(survivingId(invite.personId ?? "", directory));
  const subtitle = [person?.name, description.subtitle].filter(Boolean).join(" · ");
  return (
    <>
      <ListRow
        {...description}
        title={invite.email}
        subtitle={subtitle}
        onPress={() => setOpen(true)}
      />
      <InviteSheet
        visible={isOpen}
        invite={invite}
        status={description.subtitle}
        onChanged={onChanged}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
