import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { AdminList } from "@/components/plan/admin-list";
import { BlockedBanner } from "@/components/plan/blocked-banner";
import { FinishWorkButton } from "@/components/plan/finish-work-button";
import { PlanActions } from "@/components/plan/plan-actions";
import { PlanCard } from "@/components/plan/plan-card";
import { ProOfferCard } from "@/components/plan/pro-offer-card";
import { ProTerms } from "@/components/plan/pro-terms";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/layout/screen";
import { blockedWorkSchema, isUnblocked } from "@/domain/company/company";
import { activeOf } from "@/domain/company/crew";
import { isAdmin } from "@/domain/company/permissions";
import { formatDate } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { useCompany, useCompanyView, useMe } from "@/hooks/use-company-view";
import { useLookup } from "@/hooks/use-lookup";
import { useServices } from "@/hooks/use-services";
import { useSubscription } from "@/hooks/use-subscription";

export function PlanScreen({ route, navigation }: ScreenProps<"Plan">): ReactElement {
  const { billing } = useServices();
  const company = useCompany();
  const me = useMe();
  const crew = activeOf(useCompanyView((view) => view.members).values());
  const subscription = useSubscription();
  const store = useLookup(() => billing.getStatus());

  const blocked = blockedWorkSchema.safeParse(route.params?.blocked).data;
  // A route has a path only when an address opened it, as after a reload.
  const isWorkStillOpen = route.path === undefined;
  const running = subscription?.status === "active" ? subscription : null;
  const footer =
    blocked && isUnblocked(blocked, company) ? (
      <FinishWorkButton work={blocked} isStillOpen={isWorkStillOpen} />
    ) : (
      isAdmin(me) && <PlanActions store={store} running={running} crewCount={crew.length} />
    );

  return (
    <Screen title={t("Plan")} subtitle={company.name} short footer={footer}>
      {blocked && <BlockedBanner work={blocked} isStillOpen={isWorkStillOpen} />}
      <NeedsSignal text={t("This is the plan as last seen. Changing it needs a connection.")} />
      {subscription?.status === "lapsed" && (
        <Banner
          tone="grey"
          icon="event-busy"
          title={t("Pro ended on {{date}}", { date: formatDate(subscription.renewsAt) })}
          text={t("Every tool is still here, and can still be transferred.")}
        />
      )}
      <PlanCard company={company} running={running} crewCount={crew.length} />
      {!isAdmin(me) && <AdminList admins={crew.filter(isAdmin)} />}
      {isAdmin(me) && running && <ProTerms subscription={running} />}
      {isAdmin(me) && company.plan === "free" && (
        <ProOfferCard pricePerSeat={store.answer?.isConnected ? store.answer.pricePerSeat : null} />
      )}
    </Screen>
  );
}
