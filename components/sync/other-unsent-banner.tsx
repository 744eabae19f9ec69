import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";
import { useMe } from "@/hooks/use-company-view";

import { LeftoverBanner } from "./leftover-banner";
import type { OtherUnsent } from "./use-other-unsent";

export function OtherUnsentBanner({ unsent }: { unsent: OtherUnsent }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();

  function openThread(threadId: string): void {
    if (threadId === me.id) navigation.navigate("Support");
    else navigation.navigate("SupportDesk", { userId: threadId });
  }

  switch (unsent.kind) {
    case "supportMessage":
      return (
        <Banner
          tone="amber"
          icon="chat"
          title={t("A support message is not sent")}
          text={t("Open the chat to send it again.")}
          onPress={() => openThread(unsent.threadId)}
        />
      );
    case "formerCompany":
      return <LeftoverBanner />;
    case "otherUser":
      return (
        <Banner
          tone="amber"
          icon="people"
          title={t("Someone else has unsent work on this device")}
          text={t("It waits until they sign in here again.")}
        />
      );
  }
}
