import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useToast } from "@/components/ui/toast";
import type { ProblemCode } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useConnection, useSendingFault } from "@/hooks/use-connection";
import { useQueueActions } from "@/hooks/use-outbox";

/** Their own messages tell the user to try again, which the queue does by itself. */
const EXPLANATIONS: Partial<Record<ProblemCode, () => string>> = {
  offline: () => t("The connection keeps dropping. Nothing is lost."),
  slow: () => t("The connection or the server is very slow. Nothing is lost."),
  "bucket-down": () =>
    t(
      "The photo store can't be reached. Your work goes out without its photos, which will follow.",
    ),
  "server-down": () => t("The server is not answering. Nothing is lost."),
  unexpected: () => t("The server is having trouble. Nothing is lost."),
};

/** Why nothing is going out just now. */
export function FaultBanner({ hasWaitingWork }: { hasWaitingWork: boolean }): ReactElement | null {
  const { sendNow } = useQueueActions();
  const toast = useToast();
  const isOffline = useConnection() === "offline";
  const fault = useSendingFault();

  function tryNow(): void {
    toast(t("Trying to send"), "info");
    sendNow();
  }

  const action = hasWaitingWork && { actionLabel: t("Try now"), onPress: tryNow };
  if (isOffline) {
    return (
      <Banner
        tone="amber"
        icon="cloud-off"
        title={t("No signal")}
        text={t("Your work is saved on this device. It will send when you are back in range.")}
        {...action}
      />
    );
  }
  if (!fault || !hasWaitingWork) return null;
  return (
    <Banner
      tone="amber"
      icon="sync-problem"
      title={t("Held up, and still trying")}
      text={EXPLANATIONS[fault.code]?.() ?? fault.message}
      {...action}
    />
  );
}
