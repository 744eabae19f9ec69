import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useInvites } from "@/components/invites/use-invites";
import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";

/** What about the crew is waiting on an admin. */
export function CrewNotices(): ReactElement {
  const navigation = useNavigation();
  const { waiting, areSeatsFull } = useInvites();

  const invites = waiting ?? [];
  const turnedAway = areSeatsFull ? invites.filter((invite) => invite.metSeatLimit) : [];

  return (
    <>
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
