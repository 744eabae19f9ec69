import { type ReactElement, use } from "react";

import { SignInExtrasContext } from "@/components/sign-in/sign-in-extras";
import { SignInSteps } from "@/components/sign-in/sign-in-steps";
import { useReopenInvite } from "@/hooks/use-kept-invite";

export function SignInScreen(): ReactElement {
  const extras = use(SignInExtrasContext);
  useReopenInvite();
  return (
    <SignInSteps
      title="Sign in"
      subtitle="New or returning, all you need is your email. No password."
      footer={extras}
    />
  );
}
