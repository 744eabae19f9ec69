import type { ReactElement } from "react";

import { SignOutButton } from "@/components/account/sign-out-button";
import { Button } from "@/components/ui/button";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import type { Problem, ProblemCode } from "@/domain/app-error";
import { useUser } from "@/hooks/use-session";

const TITLES: Partial<Record<ProblemCode, string>> = {
  "not-found": "Invite not found",
  expired: "Invite expired",
  "invite-used": "Invite already used",
  "invite-revoked": "Invite withdrawn",
  "wrong-address": "This invite is for another email",
  "already-in-company": "You already have a company",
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
  const signedInExit = user?.companyId ? "Back to my company" : "Continue";

  return (
    <AuthLayout title={TITLES[problem.code] ?? "Can't join"} subtitle={problem.message}>
      {isWrongAddress && <SignOutButton label="Use another email" />}
      <Button
        label={user ? signedInExit : "Go to sign-in"}
        variant={isWrongAddress ? "neutral" : "primary"}
        onPress={onLeave}
      />
    </AuthLayout>
  );
}
