import { type ReactElement, useState } from "react";

import { ProgressBar } from "@/components/ui/progress-bar";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { Transfer } from "@/domain/records/kinds/transfer";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

interface ConfirmAllSheetProps {
  visible: boolean;
  /** As they stood when the sheet opened, so that none that arrives later is confirmed unseen. */
  requests: readonly Transfer[];
  onClose: () => void;
}

/** Passes over a request that was answered, or whose tool was retired, since the sheet opened. */
function unlessOvertaken(error: unknown): null {
  const { code } = problemOf(error);
  if (code !== "conflict" && code !== "tool-retired") throw error;
  return null;
}

export function ConfirmAllSheet({ requests, ...sheet }: ConfirmAllSheetProps): ReactElement {
  const call = useCall();
  const toast = useToast();
  const [sent, setSent] = useState(0);

  const confirmAll = useAction(async () => {
    const replies = [];
    for (const { id: transferId } of requests) {
      setSent(replies.length);
      replies.push(await call("confirmTransfer", { transferId }).catch(unlessOvertaken));
    }
    toast(
      t("{{count}} transfers confirmed", {
        count: replies.filter(Boolean).length,
        defaultValue_one: "{{count}} transfer confirmed",
      }),
    );
    sheet.onClose();
  });

  return (
    <ConfirmSheet
      {...sheet}
      title={t("Confirm {{count}} requests?", {
        count: requests.length,
        defaultValue_one: "Confirm {{count}} request?",
      })}
      message={t(
        "Each tool goes to its new holder. A request stays on the list if it has a warning or no photo yet, or if two people asked for its tool.",
      )}
      confirmLabel={t("Confirm them")}
      loading={confirmAll.isRunning}
      error={confirmAll.problem?.message}
      onConfirm={() => void confirmAll.run()}
    >
      {confirmAll.isRunning && (
        <ProgressBar value={sent} max={requests.length} label={t("Confirming")} />
      )}
    </ConfirmSheet>
  );
}
