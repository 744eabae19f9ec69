import { type ReactElement, useEffect, useEffectEvent } from "react";

import { SignInSteps } from "@/components/sign-in/sign-in-steps";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { User } from "@/domain/account/user";
import { t } from "@/domain/language/words";
import type { InputOf } from "@/domain/operations";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useLookup } from "@/hooks/use-lookup";

import { endsInvite, InviteRefusal } from "./invite-refusal";
import { JoinForm } from "./join-form";

interface JoinStepsProps {
  code: string;
  user: User | null;
  onLeave: () => void;
}

export function JoinSteps({ code, user, onLeave }: JoinStepsProps): ReactElement {
  const call = useCall();
  const lookup = useLookup(async () =>
    user
      ? call("checkInvite", { code })
      : { ...(await call("previewInvite", { code })), companyToDrop: null },
  );
  const join = useAction((input: InputOf<"joinCompany">) => call("joinCompany", input));
  const offer = lookup.answer;

  const hasJoined = offer !== null && offer.companyId === user?.companyId;
  const openCompany = useEffectEvent(onLeave);
  useEffect(() => {
    if (hasJoined) openCompany();
  }, [hasJoined]);

  const problem = lookup.problem ?? join.problem;
  if (problem && endsInvite(problem)) return <InviteRefusal problem={problem} onLeave={onLeave} />;

  const notNow = <Button label={t("Not now")} variant="link" size="medium" onPress={onLeave} />;
  if (!offer) {
    return (
      <AuthLayout title={t("Opening your invite")} footer={notNow}>
        <InlineError message={problem?.message} />
        {problem ? (
          <Button label={t("Try again")} onPress={lookup.askAgain} />
        ) : (
          <SkeletonRows count={2} label={t("Loading the invite")} />
        )}
      </AuthLayout>
    );
  }

  const title = t("Join {{companyName}}", { companyName: offer.companyName });
  const invitation = t("{{inviterName}} has invited you to the crew.", {
    inviterName: offer.inviterName,
  });
  if (!user) {
    const subtitle = (
      <>
        {invitation} {t("First sign in with")} <Text variant="strong">{offer.maskedEmail}</Text>
      </>
    );
    return <SignInSteps title={title} subtitle={subtitle} footer={notNow} />;
  }
  return (
    <AuthLayout title={title} subtitle={invitation} footer={notNow}>
      <JoinForm code={code} companyToDrop={offer.companyToDrop} join={join} />
    </AuthLayout>
  );
}
