import { type ReactElement, useState } from "react";

import { useReopenInvite } from "@/components/join/use-kept-invite";
import { CreateCompanyForm } from "@/components/start/create-company-form";
import { InviteCheck } from "@/components/start/invite-check";
import { InviteOffers } from "@/components/start/invite-offers";
import { StartLinks } from "@/components/start/start-links";
import { LeftoverBanner } from "@/components/sync/leftover-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { SkeletonRows } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { useCall } from "@/hooks/use-call";
import { useLookup } from "@/hooks/use-lookup";
import { useUser } from "@/hooks/use-session";

export function StartScreen(): ReactElement {
  const call = useCall();
  const user = useUser();
  const invites = useLookup(() => call("listOwnInvites", {}));
  const [wantsOwnCompany, setWantsOwnCompany] = useState(false);
  const offers = invites.answer?.offers ?? [];
  useReopenInvite();

  function checkAgain(): void {
    setWantsOwnCompany(false);
    invites.askAgain();
  }

  if (invites.isFirstAsk) {
    return (
      <AuthLayout title={t("Welcome")} footer={<StartLinks />}>
        <SkeletonRows count={2} label={t("Looking for invites")} />
      </AuthLayout>
    );
  }
  if (offers.length > 0 && !wantsOwnCompany) {
    return (
      <AuthLayout
        title={t("You're invited")}
        subtitle={t("Join your crew to see its tools and hand them over.")}
        footer={<StartLinks />}
      >
        <LeftoverBanner />
        <InviteOffers offers={offers} />
        <Button
          label={t("Create a company instead")}
          variant="link"
          size="medium"
          onPress={() => setWantsOwnCompany(true)}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t("Set up your company")}
      subtitle={t("Free for up to {{limit}} tools, with all your crew and projects.", {
        limit: FREE_TOOL_LIMIT,
      })}
      footer={
        <>
          <InviteCheck
            hasOffers={offers.length > 0}
            isChecking={invites.isAsking}
            problem={invites.problem}
            onCheck={checkAgain}
          />
          <StartLinks />
        </>
      }
    >
      {user?.wasRemoved && (
        <Banner
          tone="grey"
          icon="person-off"
          title={t("You were taken off the crew")}
          text={t("If that was a mistake, ask the office to invite you back.")}
        />
      )}
      <LeftoverBanner />
      <CreateCompanyForm />
    </AuthLayout>
  );
}
