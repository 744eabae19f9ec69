import { type ReactElement, type ReactNode, useState } from "react";

import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { Text } from "@/components/ui/text";

import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";

/** These frame the first step, which asks for the address. */
interface SignInStepsProps {
  title: string;
  subtitle: ReactNode;
  footer: ReactNode;
}

export function SignInSteps(firstStep: SignInStepsProps): ReactElement {
  const [{ step, email }, setProgress] = useState({ step: "email", email: "" });

  if (step === "email") {
    return (
      <AuthLayout {...firstStep}>
        <EmailForm
          lastEmail={email}
          onSent={(sentTo) => setProgress({ step: "code", email: sentTo })}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Check your email"
      subtitle={
        <>
          {"We sent a six-digit code to\n"}
          <Text variant="strong">{email}</Text>
        </>
      }
    >
      <CodeForm email={email} onChangeEmail={() => setProgress({ step: "email", email })} />
    </AuthLayout>
  );
}
