import { useEffect, useEffectEvent, useState } from "react";

import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { RecordState } from "@/domain/records/kinds/record-kind";
import type { Transfer } from "@/domain/records/kinds/transfer";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";

interface RequestAnswer {
  confirm: Action<[]>;
  decline: Action<[reason: string]>;
  /** The card stays until the mirror hears of the answer. */
  stage: "open" | "givingReason" | "answered";
  askForReason: () => void;
  cancelDecline: () => void;
}

type Report = (message: string, kind: "success" | "info") => void;

export function useRequestAnswer({ id: transferId }: Transfer, report: Report): RequestAnswer {
  const call = useCall();
  const { mirror } = useWorkspace();
  const [stage, setStage] = useState<RequestAnswer["stage"]>("open");

  async function answer(sent: Promise<unknown>, done: string): Promise<void> {
    await sent.then(
      () => report(done, "success"),
      (error: unknown) => {
        const { code, message } = problemOf(error);
        if (code !== "conflict") throw error;
        // Another admin was first. The card is about to go, so it can't carry their answer.
        report(message, "info");
      },
    );
    setStage("answered");
  }

  const confirm = useAction(() =>
    answer(call("confirmTransfer", { transferId }), t("Transfer confirmed")),
  );
  const decline = useAction((reason: string) =>
    answer(call("declineTransfer", { transferId, reason }), t("Request declined")),
  );

  const isTyping = stage === "givingReason" && !decline.isRunning;
  const reportClosed = useEffectEvent((state: RecordState | undefined) =>
    report(
      state === "withdrawn"
        ? t("This request has been withdrawn.")
        : t("Another admin has just answered this request."),
      "info",
    ),
  );
  useEffect(() => {
    if (!isTyping) return;
    return mirror.subscribe(({ requests }) => {
      const state = requests.get(transferId)?.state;
      if (state !== "pending") reportClosed(state);
    });
  }, [isTyping, mirror, transferId]);

  return {
    confirm,
    decline,
    stage,
    askForReason: () => setStage("givingReason"),
    cancelDecline: () => setStage("open"),
  };
}
