import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { t } from "@/domain/language/words";
import type { Subscription } from "@/domain/plan/subscription";
import { useCompany } from "@/hooks/use-company-view";
import type { Lookup } from "@/hooks/use-lookup";
import type { BillingStatus } from "@/services/billing-service";

import { StoreActions } from "./store-actions";

interface PlanActionsProps {
  store: Lookup<BillingStatus>;
  running: Subscription | null;
  crewCount: number;
}

/** An admin buys from the store. With no store, or on a plan that was granted, they ask support. */
export function PlanActions({ store, running, crewCount }: PlanActionsProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useCompany().plan === "pro";
  const isGranted = running?.paidBy === null;
  const status = store.answer;

  if (!status) {
    return (
      <>
        <InlineError
          message={store.problem && t("The app store isn't answering. Check your signal.")}
        />
        <Button
          label={t("Check the store")}
          variant="tinted"
          loading={!store.problem}
          onPress={store.askAgain}
        />
      </>
    );
  }
  if (status.isConnected && !isGranted) {
    return (
      <StoreActions running={running} crewCount={crewCount} pricePerSeat={status.pricePerSeat} />
    );
  }
  return (
    <Button
      label={isPro ? t("Ask about seats") : t("Ask about Pro")}
      icon="support-agent"
      onPress={() => navigation.navigate("Support", { topic: isPro ? "seats" : "pro" })}
    />
  );
}
