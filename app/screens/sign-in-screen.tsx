import { type ReactElement, use } from "react";

import { useReopenInvite } from "@/components/join/use-kept-invite";
import { SignInExtrasContext } from "@/components/sign-in/sign-in-extras";
import { SignInSteps } from "@/components/sign-in/sign-in-steps";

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
