import type { ReactElement, ReactNode } from "react";

import { LanguageSwitch } from "@/components/language/language-switch";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";

import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";
import { useSignInStep } from "./use-sign-in-step";

/** These frame the first step, which asks for the address. */
interface SignInStepsProps {
  title: string;
  subtitle: ReactNode;
  footer: ReactNode;
}

export function SignInSteps(firstStep: SignInStepsProps): ReactElement {
  const { step, email, goToCode, goToEmail } = useSignInStep();

  if (step === "email") {
    return (
      <AuthLayout
        {...firstStep}
        footer={
          <>
            <LanguageSwitch />
            {firstStep.footer}
          </>
        }
      >
        <EmailForm lastEmail={email} onAwaitCode={goToCode} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t("Check your email")}
      subtitle={
        <>
          {t("Enter the six-digit code from this inbox:\n")}
          <Text variant="strong">{email}</Text>
        </>
      }
    >
      <CodeForm email={email} onChangeEmail={goToEmail} />
    </AuthLayout>
  );
}
