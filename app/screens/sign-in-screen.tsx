import { type ReactElement, use } from "react";

import { useReopenInvite } from "@/components/join/use-kept-invite";
import { SignInExtrasContext } from "@/components/sign-in/sign-in-extras";
import { SignInSteps } from "@/components/sign-in/sign-in-steps";
import { t } from "@/domain/language/words";

export function SignInScreen(): ReactElement {
  const extras = use(SignInExtrasContext);
  useReopenInvite();
  return (
    <SignInSteps
      title={t("Sign in")}
      subtitle={t("New or returning, all you need is your email. No password.")}
      footer={extras}
    />
  );
}
