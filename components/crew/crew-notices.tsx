import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useInvites } from "@/components/invites/use-invites";
import { Banner } from "@/components/ui/banner";
import { nameOfMember } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useDirectory } from "@/hooks/use-company-view";

interface CrewNoticesProps {
  holdings: ReadonlyMap<string, readonly Tool[]>;
}

/** What about the crew is waiting on an admin. */
export function CrewNotices({ holdings }: CrewNoticesProps): ReactElement {
  const navigation = useNavigation();
  const { members } = useDirectory();
  const { waiting, areSeatsFull } = useInvites();

  const invites = waiting ?? [];
  const turnedAway = areSeatsFull ? invites.filter((invite) => invite.metSeatLimit) : [];
  const removedWithTools = [...members.values()].filter(
    ({ id, active }) => !active && holdings.has(id),
  );

  return (
    <>
      {removedWithTools.map((member) => (
        <Banner
          key={member.id}
          tone="amber"
          icon="person-off"
          title={t("{{count}} tools need a holder", {
            count: holdings.get(member.id)?.length ?? 0,
            defaultValue_one: "{{count}} tool needs a holder",
          })}
          text={t("{{name}} is no longer on the crew.", { name: nameOfMember(member) })}
          onPress={() => navigation.navigate("Member", { memberId: member.id })}
        />
      ))}
      {turnedAway.length > 0 && (
        <Banner
          tone="amber"
          icon="event-seat"
          title={t("{{count}} people couldn't join", {
            count: turnedAway.length,
            defaultValue_one: "{{count}} person couldn't join",
          })}
          text={t("Every seat is taken. Add one in Plan.")}
          onPress={() => navigation.navigate("Plan")}
        />
      )}
      {invites.length > 0 && (
        <Banner
          tone="blue"
          icon="mail-outline"
          title={t("{{count}} invites waiting", {
            count: invites.length,
            defaultValue_one: "{{count}} invite waiting",
          })}
          onPress={() => navigation.navigate("Invite")}
        />
      )}
    </>
  );
}
