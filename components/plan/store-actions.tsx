import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { Subscription } from "@/domain/plan/subscription";
import { useAction } from "@/hooks/use-action";
import { useCompany } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";

import { SeatsSheet } from "./seats-sheet";
import { useBilling } from "./use-billing";

interface StoreActionsProps {
  running: Subscription | null;
  crewCount: number;
  pricePerSeat: string;
}

export function StoreActions(terms: StoreActionsProps): ReactElement {
  const billing = useBilling();
  const toast = useToast();
  const isPro = useCompany().plan === "pro";
  const isOffline = useConnection() === "offline";
  const [isChoosing, setChoosing] = useState(false);

  // Once the store has charged, a failure shows beside Restore, and not where it could charge again.
  const confirm = useAction(async (work: () => Promise<void>, done: string) => {
    await work();
    toast(done);
  });
  const pay = useAction(async (seats: number) => {
    const purchase = await billing.pay(seats);
    if (!purchase) return;
    setChoosing(false);
    await confirm.run(
      () => billing.redeem(purchase),
      isPro ? t("Seats changed") : t("You're on Pro"),
    );
  });

  return (
    <>
      <InlineError message={confirm.problem?.message} />
      <Button
        label={isPro ? t("Change seats") : t("Subscribe to Pro")}
        icon={isPro ? "group-add" : "workspace-premium"}
        loading={confirm.isRunning}
        disabled={isOffline || (isPro && !terms.running)}
        onPress={() => setChoosing(true)}
      />
      <Button
        label={t("Restore purchase")}
        variant="link"
        size="medium"
        disabled={isOffline || confirm.isRunning}
        onPress={() => void confirm.run(billing.restore, t("Purchase restored"))}
      />
      <SeatsSheet {...terms} visible={isChoosing} pay={pay} onClose={() => setChoosing(false)} />
    </>
  );
}
