import { type ReactElement, useState } from "react";

import { MemberDeletion } from "@/components/account/member-deletion";
import { UserDeletion } from "@/components/account/user-deletion";
import { Screen } from "@/components/ui/layout/screen";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { LONG_CALL } from "@/domain/operations/company";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useLeaveScreen } from "@/hooks/use-leave-screen";
import { useIsCompanyLoaded, useSession, useUser } from "@/hooks/use-session";

/** The user loses their company part-way through, so the sheet lives here, above either body. */
export function DeleteAccountScreen(): ReactElement {
  const call = useCall();
  const toast = useToast();
  const session = useSession();
  const userId = useUser()?.id;
  const leave = useLeaveScreen();
  const hasCompany = Boolean(useUser()?.companyId);
  const isLoaded = useIsCompanyLoaded();
  const [isAsking, setAsking] = useState(false);
  const [companyName, setCompanyName] = useState<string | null>(null);

  const deletion = useAction(async () => {
    await call("deleteAccount", { companyName }, LONG_CALL);
    if (userId) await session.erase(userId);
    toast(t("Your account is deleted"));
  });

  function ask(typedCompanyName: string | null): void {
    setCompanyName(typedCompanyName);
    setAsking(true);
  }

  return (
    <Screen title={t("Delete account")} onBack={leave}>
      {isLoaded && <MemberDeletion onDelete={ask} />}
      {!isLoaded && hasCompany && <SkeletonRows label={t("Loading your company")} />}
      {!hasCompany && <UserDeletion onDelete={() => ask(null)} />}
      <ConfirmSheet
        visible={isAsking}
        title={companyName ? t("Delete your account and the company?") : t("Delete your account?")}
        message={t("This can't be undone.")}
        confirmLabel={t("Delete for good")}
        destructive
        loading={deletion.isRunning}
        error={deletion.problem?.message}
        onConfirm={() => void deletion.run()}
        onClose={() => setAsking(false)}
        onClosed={deletion.clearProblem}
      />
    </Screen>
  );
}
