import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useToast } from "@/components/ui/toast";
import type { ProblemCode } from "@/domain/app-error";
import { useConnection } from "@/hooks/use-connection";
import { useWorkspace } from "@/hooks/use-workspace";

/** Their own messages tell the user to try again, which the queue does by itself. */
const EXPLANATIONS: Partial<Record<ProblemCode, string>> = {
  offline: "The connection keeps dropping. Nothing is lost.",
  slow: "The connection is very slow. Nothing is lost.",
  unexpected: "The server is having trouble. Nothing is lost.",
};

/** Why nothing is going out just now. */
export function FaultBanner({ hasWaitingWork }: { hasWaitingWork: boolean }): ReactElement | null {
  const workspace = useWorkspace();
  const toast = useToast();
  const isOffline = useConnection() === "offline";
  const fault = useStore(workspace.link, (link) => link.sendFault ?? link.uploadFault);

  function tryNow(): void {
    toast("Trying to send", "info");
    void workspace.wake();
  }

  const action = hasWaitingWork && { actionLabel: "Try now", onPress: tryNow };
  if (isOffline) {
    return (
      <Banner
        tone="amber"
        icon="cloud-off"
        title="No signal"
        text="Your work is saved on this device. It will send when you are back in range."
        {...action}
      />
    );
  }
  if (!fault || !hasWaitingWork) return null;
  return (
    <Banner
      tone="amber"
      icon="sync-problem"
      title="Held up, and still trying"
      text={EXPLANATIONS[fault.code] ?? fault.message}
      {...action}
    />
  );
}
