import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { JoinSteps } from "@/components/join/join-steps";
import { useKeptInvite } from "@/components/join/use-kept-invite";
import { useSessionState, useUser } from "@/hooks/use-session";

import { ConnectingScreen } from "./connecting-screen";

export function JoinScreen({ route }: ScreenProps<"Join">): ReactElement {
  const { code } = route.params;
  const { status } = useSessionState();
  const user = useUser();
  const { leave } = useKeptInvite(code);

  if (status === "connecting") return <ConnectingScreen />;
  // The server's word on an invite depends on who asks, so a change of user starts over.
  return <JoinSteps key={`${code} ${user?.id}`} code={code} user={user} onLeave={leave} />;
}
