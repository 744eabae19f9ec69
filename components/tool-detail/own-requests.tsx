import { type ReactElement, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { destinationOf, quantityOf, type Transfer } from "@/domain/records/kinds/transfer";
import { describeStock } from "@/domain/stock/stock";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useCompanyView, useHolderName, useMe, useTool } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

/** The viewer's open requests for a tool, oldest first. Each can be withdrawn. */
export function OwnRequests({ toolId }: { toolId: string }): ReactElement {
  const call = useCall();
  const toast = useToast();
  const me = useMe();
  const tool = useTool(toolId);
  const now = useNow();
  const nameOf = useHolderName();
  const own = useCompanyView((view) => view.requests).filter(
    (request) => request.toolId === toolId && request.byMemberId === me.id,
  );
  const [chosenId, setChosenId] = useState<string | null>(null);

  const withdraw = useAction(async () => {
    if (chosenId === null) return;
    await call("withdrawRequest", { transferId: chosenId });
    setChosenId(null);
    toast(t("Request withdrawn"));
  });

  function titleOf(request: Transfer): string {
    const to = destinationOf(request);
    if (to.type === "none") return t("You asked to return it");
    return to.id === me.id
      ? t("You asked to take it")
      : t("You asked to move it to {{to}}", { to: nameOf(to) });
  }

  function detailsOf(request: Transfer): string {
    const quantity = quantityOf(request, tool);
    const when = formatMoment(request.orderedAt, now);
    return quantity ? `${describeStock(quantity)} · ${when}` : when;
  }

  return (
    <>
      {own.map((request) => (
        <Banner
          key={request.id}
          tone="amber"
          icon="hourglass-top"
          title={titleOf(request)}
          text={detailsOf(request)}
          actionLabel={t("Withdraw")}
          onPress={() => setChosenId(request.id)}
        />
      ))}
      <ConfirmSheet
        visible={chosenId !== null}
        title={t("Withdraw this request?")}
        message={t("The tool keeps its holder, and its history shows the request as withdrawn.")}
        confirmLabel={t("Withdraw request")}
        cancelLabel={t("Keep")}
        destructive
        loading={withdraw.isRunning}
        error={withdraw.problem?.message}
        onConfirm={() => void withdraw.run()}
        onClose={() => setChosenId(null)}
        onClosed={withdraw.clearProblem}
      />
    </>
  );
}
