import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useToast } from "@/components/ui/toast";
import { useConnection } from "@/hooks/use-connection";
import { useWorkspace } from "@/hooks/use-workspace";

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
      text={fault.message}
      {...action}
    />
  );
}
