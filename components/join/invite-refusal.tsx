import type { ReactElement } from "react";

import { SignOutButton } from "@/components/account/sign-out-button";
import { Button } from "@/components/ui/button";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import type { Problem, ProblemCode } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useUser } from "@/hooks/use-session";

const TITLES: Partial<Record<ProblemCode, () => string>> = {
  "not-found": () => t("Invite not found"),
  expired: () => t("Invite expired"),
  "invite-used": () => t("Invite already used"),
  "invite-revoked": () => t("Invite withdrawn"),
  "wrong-address": () => t("This invite is for another email"),
  "already-in-company": () => t("You already have a company"),
};

/** Trying again cannot help, as it can with a lost signal or a full plan. */
export function endsInvite(problem: Problem): boolean {
  return problem.code in TITLES;
}

interface InviteRefusalProps {
  problem: Problem;
  onLeave: () => void;
}

export function InviteRefusal({ problem, onLeave }: InviteRefusalProps): ReactElement {
  const user = useUser();
  const isWrongAddress = problem.code === "wrong-address";
  const signedInExit = user?.companyId ? t("Back to my company") : t("Continue");

  return (
    <AuthLayout title={TITLES[problem.code]?.() ?? t("Can't join")} subtitle={problem.message}>
      {isWrongAddress && <SignOutButton label={t("Use another email")} />}
      <Button
        label={user ? signedInExit : t("Go to sign-in")}
        variant={isWrongAddress ? "neutral" : "primary"}
        onPress={onLeave}
      />
    </AuthLayout>
  );
}
