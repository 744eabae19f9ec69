import type { ReactElement } from "react";

import { CreateCompanyForm } from "@/components/start/create-company-form";
import { AuthLayout } from "@/components/ui/auth-layout";
import { Button } from "@/components/ui/button";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { useSession } from "@/hooks/use-session";

export function StartScreen(): ReactElement {
  const session = useSession();
  return (
    <AuthLayout
      title="Set up your company"
      subtitle={`Free for up to ${FREE_TOOL_LIMIT} tools, with all your crew and projects.`}
      footer={
        <Button
          label="Sign out"
          variant="link"
          size="medium"
          onPress={() => void session.signOut()}
        />
      }
    >
      <CreateCompanyForm />
    </AuthLayout>
  );
}
