import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { Conversation } from "@/components/support/conversation";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";
import { useLeaveScreen } from "@/hooks/use-leave-screen";
import { useUser } from "@/hooks/use-session";

const OPENINGS = new Map([
  ["pro", () => t("We'd like to move to Pro. How do we get it?")],
  ["seats", () => t("We'd like to change our number of seats.")],
]);

export function SupportScreen({ route }: ScreenProps<"Support">): ReactElement {
  const user = useUser();
  const leave = useLeaveScreen();
  const topic = route.params?.topic;
  return (
    <Screen title={t("Support")} body="list" onBack={leave}>
      {user && (
        <Conversation
          key={user.id}
          viewerId={user.id}
          threadId={user.id}
          side="user"
          otherSideName={t("Toolhand support")}
          opening={topic && OPENINGS.get(topic)?.()}
        />
      )}
    </Screen>
  );
}
