import { type ReactElement, use, useState } from "react";

import { CodeForm } from "@/components/sign-in/code-form";
import { EmailForm } from "@/components/sign-in/email-form";
import { SignInExtrasContext } from "@/components/sign-in/sign-in-extras";
import { AuthLayout } from "@/components/ui/auth-layout";
import { Text } from "@/components/ui/text";

export function SignInScreen(): ReactElement {
  const extras = use(SignInExtrasContext);
  const [{ step, email }, setProgress] = useState({ step: "email", email: "" });

  if (step === "email") {
    return (
      <AuthLayout
        title="Sign in"
        subtitle="New or returning, all you need is your email. No password."
        footer={extras}
      >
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
